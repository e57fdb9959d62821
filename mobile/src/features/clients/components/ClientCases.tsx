import type { ClientBasics } from '@feenote/domain/api/clients';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { ListExcerpt } from '@/components/layout/ListExcerpt';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import { CaseRow } from '@/features/cases/components/CaseRow';
import { useCasesOrCopy } from '@/features/cases/queries';

export function ClientCases({ client }: { client: ClientBasics }): ReactNode {
  const clientId = client.id;
  const cases = useCasesOrCopy({ clientId });
  const openFirst = cases.items && sortBy(cases.items, [({ status }) => status === 'closed']);
  const addCase = (): void => router.navigate({ pathname: '/case-form', params: { clientId } });

  return (
    <Section title="Cases" aside={<TextButton label="Add case" onPress={addCase} />}>
      <ListExcerpt
        list={{ ...cases, items: openFirst }}
        renderRow={(matter) => <CaseRow matter={matter} hidesClient />}
        empty={<EmptyNote>Add a case to log time for this client.</EmptyNote>}
        wholeList={{ pathname: '/cases', params: { clientId, owner: client.name } }}
      />
    </Section>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { OnlineGroup } from '@/components/layout/OnlineGroup';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import { CaseRow } from '@/features/cases/components/CaseRow';
import { useCases } from '@/features/cases/queries';

export function ClientCases({ clientId }: { clientId: string }): ReactNode {
  const cases = useCases({ clientId });
  const addCase = (): void => router.navigate({ pathname: '/case-form', params: { clientId } });
  return (
    <Section title="Cases" aside={<TextButton label="Add case" onPress={addCase} />}>
      <OnlineGroup
        list={cases}
        renderRow={(matter) => <CaseRow matter={matter} hidesClient />}
        empty={<EmptyNote>Add a case to log time for this client.</EmptyNote>}
      />
    </Section>
  );
}

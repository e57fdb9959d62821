import type { CaseBasics } from '@feenote/domain/api/cases';
import { DAYS_KEPT_ON_PHONE } from '@feenote/domain/api/sync';
import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Section } from '@/components/layout/Section';

import { EventGroup } from './EventGroup';
import { useEventHistory } from '../hooks/useEventHistory';
import { useIsOver } from '../hooks/useIsOver';

export function CaseEvents({ matter }: { matter: CaseBasics }): ReactNode {
  const { events, error } = useEventHistory(
    { caseId: matter.id },
    ({ caseId }) => caseId === matter.id,
  );
  const [past, coming] = partition(events, useIsOver());

  function addEvent(): void {
    router.navigate({ pathname: '/event-form', params: { caseId: matter.id } });
  }

  return (
    <>
      {coming.length > 0 ? (
        <EventGroup events={coming} />
      ) : (
        <EmptyNote>Nothing is coming up on this case.</EmptyNote>
      )}
      {matter.status === 'open' && (
        <Button label="Add event" icon="add" variant="secondary" onPress={addEvent} />
      )}
      {past.length > 0 && (
        <Section title={error ? `Last ${DAYS_KEPT_ON_PHONE} days` : 'Past'}>
          <EventGroup events={[...past].reverse()} tone="quiet" />
        </Section>
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { useCaseOptions } from '@/features/cases/hooks/useCaseOptions';

import { useTimerActions } from '../hooks/useTimerActions';

const CASES_OFFERED = 3;

/** Starts the timer in one tap, on a recent case or on none. */
export function TimerStarters({ onStarted }: { onStarted: () => void }): ReactNode {
  const { start } = useTimerActions();
  const cases = useCaseOptions().search('').slice(0, CASES_OFFERED);

  function startOn(caseId: string | null): void {
    start(caseId);
    showToast('Timer started');
    onStarted();
  }

  const play = <IconTile icon="play" round />;
  return (
    <Section title="Start a timer">
      <Group>
        {cases.map(({ value, label, note }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={note}
            trailing={play}
            onPress={() => startOn(value)}
          />
        ))}
        <ListRow title="Choose the case later" trailing={play} onPress={() => startOn(null)} />
      </Group>
    </Section>
  );
}

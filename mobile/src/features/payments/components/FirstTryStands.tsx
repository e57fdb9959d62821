import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BottomBar } from '@/components/layout/BottomBar';

interface Props {
  title: string;
  /** What became of the retry, and how to put it right. */
  advice: string;
  onClose: () => void;
}

/**
 * Takes a form's place when a try whose answer was lost did arrive, and the retry differed from it.
 * It offers no second Save, which a hurried tap would turn into a second sum of money.
 */
export function FirstTryStands({ title, advice, onClose }: Props): ReactNode {
  return (
    <>
      <ScrollView>
        <EmptyState
          icon="alert-circle-outline"
          tone="caution"
          title={title}
          message={`Your earlier try went through after all. ${advice}`}
        />
      </ScrollView>
      <BottomBar>
        <Button label="Understood" variant="secondary" onPress={onClose} />
      </BottomBar>
    </>
  );
}

import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useAppServices } from '@/services/app-services';

import { DeadEnd } from '../components/DeadEnd';

export function UnreadableScreen(): ReactNode {
  const { session } = useAppServices();
  return (
    <DeadEnd
      icon="lock-closed-outline"
      title="Feenote could not unlock your work"
      message="This phone’s secure storage did not answer. Nothing has been changed or lost."
    >
      <Button label="Try again" onPress={() => session.restore()} />
    </DeadEnd>
  );
}

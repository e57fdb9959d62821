import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

import { DeadEnd } from '../components/DeadEnd';
import { Themed } from '../components/Themed';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Themed appearance="system">
      <DeadEnd
        icon="alert-circle-outline"
        tone="bad"
        title="Something went wrong"
        message="Everything that you saved is still on this phone."
      >
        <Button label="Try again" onPress={retry} />
      </DeadEnd>
    </Themed>
  );
}

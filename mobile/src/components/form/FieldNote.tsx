import type { ReactNode } from 'react';

import { Text } from '../Text';

export function FieldNote({ hint, error }: { hint?: string; error?: string }): ReactNode {
  if (!hint && !error) return null;
  return (
    <Text variant="caption" color={error ? 'bad' : 'quiet'} aria-live="polite">
      {error ?? hint}
    </Text>
  );
}

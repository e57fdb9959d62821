import type { ReactNode } from 'react';

import { themedStyles } from '@/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { type Action, useAction } from './useAction';

/** A quiet action in a header or beside a section's title. */
export function TextButton({ label, onPress }: { label: string; onPress: Action }): ReactNode {
  const styles = useStyles();
  const { run, isRunning } = useAction(onPress);
  return (
    <Touchable style={styles.button} onPress={run} disabled={isRunning} aria-label={label}>
      <Text variant="strong" color="accent" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ size }) => ({
  button: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: size.touch,
    minHeight: size.touch,
  },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { type Action, useAction } from '@/components/useAction';
import { themedStyles, useTheme } from '@/theme/theme';

export function SendButton({
  onPress,
  disabled,
}: {
  onPress: Action;
  disabled: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { run, isRunning } = useAction(onPress);
  return (
    <Touchable
      style={styles.button}
      onPress={run}
      disabled={disabled}
      aria-label="Send"
      aria-busy={isRunning}
    >
      {isRunning ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <Icon name="arrow-up" color="onAccent" size={24} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.control,
    height: size.control,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));

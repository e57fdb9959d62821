import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { TextColor } from '@/theme/colors';
import { themedStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type Action, useAction } from './useAction';

/** `grave` is a screen's main action where that destroys something, and `danger` a lesser one. */
type Variant = 'primary' | 'secondary' | 'danger' | 'grave';

interface Props {
  label: string;
  /** If it returns a promise, the button is locked until that settles. */
  onPress: Action;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  /** For an action that can also start elsewhere, such as on the keyboard. */
  busy?: boolean;
}

const LABEL_COLORS: Record<Variant, TextColor> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'bad',
  grave: 'onAccent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { run, isRunning } = useAction(onPress);
  const isBusy = busy ?? isRunning;
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      style={[styles.button, styles[variant]]}
      onPress={run}
      disabled={disabled}
      aria-label={label}
      aria-busy={isBusy}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="action" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: size.control,
    paddingHorizontal: space.edge,
    paddingVertical: space.small,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  danger: { backgroundColor: colors.tint.bad },
  grave: { backgroundColor: colors.bad },
}));

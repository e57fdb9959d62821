import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { themedStyles, useTheme } from '@/theme/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

const CONFIG: ToastConfig = {
  good: ({ text1 }) => <Bubble icon={<Icon name="checkmark-circle" color="good" />} text={text1} />,
  bad: ({ text1 }) => <Bubble icon={<Icon name="alert-circle" color="bad" />} text={text1} />,
};

/** Where `showToast` draws. */
export function Toasts(): ReactNode {
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={insets.top + space.tiny} />;
}

function Bubble({ icon, text }: { icon: ReactNode; text?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      {icon}
      <Text variant="strong">{text}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    maxWidth: '92%',
    paddingHorizontal: space.edge,
    paddingVertical: space.medium,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
}));

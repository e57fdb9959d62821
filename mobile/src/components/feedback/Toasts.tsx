import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { themedStyles, useTheme } from '@/theme/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { forgetToast, resumeToast } from './show-toast';
import { useIsTopHost } from './useIsTopHost';

interface BubbleProps {
  icon: ReactNode;
  text?: string;
  onUndo?: () => void;
}

const TICK = <Icon name="checkmark-circle" color="good" />;

const CONFIG: ToastConfig = {
  good: ({ text1 }) => <Bubble icon={TICK} text={text1} />,
  undo: ({ text1, onPress }) => <Bubble icon={TICK} text={text1} onUndo={onPress} />,
  bad: ({ text1 }) => <Bubble icon={<Icon name="alert-circle" color="bad" />} text={text1} />,
};

/** Where `showToast` draws. A toast ends when a modal covers it, and outlives one that closes. */
export function Toasts(): ReactNode {
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnTop = useIsTopHost();

  useEffect(() => forgetToast(), []);
  useEffect(() => {
    if (isOnTop) resumeToast();
  }, [isOnTop]);

  // Given several, the library draws in the one that rendered last, which may be under a modal.
  if (!isOnTop) return null;
  return <Toast config={CONFIG} topOffset={insets.top + space.tiny} onHide={forgetToast} />;
}

function Bubble({ icon, text, onUndo }: BubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      {icon}
      <Text variant="strong">{text}</Text>
      {onUndo && (
        <View style={styles.undo}>
          <TextButton label="Undo" onPress={onUndo} />
        </View>
      )}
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
  // The touch area reaches the bubble's edges, and makes it no taller.
  undo: { marginVertical: -space.medium, marginLeft: space.small },
}));

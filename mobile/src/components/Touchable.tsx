import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const DIMMED = { opacity: 0.55 };

/** Anything that can be tapped: a button to screen readers, and dimmed while pressed. */
export function Touchable({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, (pressed || props.disabled) && DIMMED]}
      {...props}
    />
  );
}

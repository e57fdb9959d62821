import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  enabled?: boolean;
  children: ReactNode;
}

/** The rest of a screen, which shrinks for the keyboard. Its content clears the home bar itself. */
export function AboveKeyboard({ enabled, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      style={{ flex: 1 }}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      enabled={enabled}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

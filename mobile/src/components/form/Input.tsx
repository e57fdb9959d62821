import { type ComponentType, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { useFieldStyles } from './field-styles';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** With `multiline`: starts as one line, and scrolls once it has a few. */
  grows?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
  /** A bottom sheet brings its own kind of input, which it can keep clear of the keyboard. */
  as?: ComponentType<TextInputProps>;
}

/** A text box that is not tied to a form. */
export function Input(props: InputProps): ReactNode {
  const {
    as: Control = TextInput,
    isInvalid,
    grows,
    leading,
    trailing,
    onBlur,
    ...inputProps
  } = props;
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <Control
        style={[
          styles.content,
          styles.text,
          props.multiline && styles.multiline,
          grows && styles.growing,
        ]}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useFieldStyles } from './field-styles';
import { ScrollToFieldContext } from './scroll-to-field';

/** A form focuses its first field with an error, which scrolls a picker into sight. */
export type PickerRef = Ref<{ focus: () => void }>;

interface Props {
  ref?: PickerRef;
  label: string;
  hint?: string;
  error?: string;
  /** What is chosen, if anything. */
  chosen?: { label: string; note?: string };
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function PickerButton({ ref, onPress, ...props }: Props): ReactNode {
  const { label, hint, error, chosen, placeholder = 'Choose', icon = 'chevron-down' } = props;
  const styles = useFieldStyles();
  const scrollToField = use(ScrollToFieldContext);
  const content = useRef<View>(null);
  const text = chosen?.label ?? placeholder;

  useImperativeHandle(ref, () => ({
    focus: () => content.current && scrollToField(content.current),
  }));

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        style={[styles.box, Boolean(error) && styles.invalid]}
        aria-label={label}
        aria-valuetext={text}
        accessibilityHint={error}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <View ref={content} style={styles.content}>
          <Text
            variant={chosen?.note ? 'action' : 'body'}
            color={chosen ? 'text' : 'quiet'}
            numberOfLines={2}
          >
            {text}
          </Text>
          {Boolean(chosen?.note) && (
            <Text variant="detail" color="quiet" numberOfLines={2}>
              {chosen?.note}
            </Text>
          )}
        </View>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

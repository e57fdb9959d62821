import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useFieldStyles } from './field-styles';

interface Props {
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
export function PickerButton(props: Props): ReactNode {
  const { label, hint, error, chosen, placeholder = 'Choose', icon = 'chevron-down' } = props;
  const styles = useFieldStyles();
  const text = chosen?.label ?? placeholder;

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        style={[styles.box, Boolean(error) && styles.invalid]}
        aria-label={label}
        aria-valuetext={text}
        onPress={() => {
          Keyboard.dismiss();
          props.onPress();
        }}
      >
        <View style={styles.content}>
          <Text variant={chosen?.note ? 'action' : 'body'} color={chosen ? 'text' : 'quiet'}>
            {text}
          </Text>
          {Boolean(chosen?.note) && (
            <Text variant="detail" color="quiet">
              {chosen?.note}
            </Text>
          )}
        </View>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

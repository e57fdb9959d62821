import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/theme';

import type { FieldProps } from './field-props';
import { ListRow } from '../layout/ListRow';

/** A row for a `Group`. */
export function SwitchField<Values extends FieldValues>(
  props: FieldProps<Values, boolean>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          aria-label={label}
          value={field.value}
          onValueChange={field.onChange}
          trackColor={{ true: colors.accent, false: colors.border }}
          thumbColor={colors.knob}
        />
      }
    />
  );
}

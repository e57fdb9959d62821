import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide password' : 'Show password'}
          color="quiet"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

import {
  MINIMUM_PASSWORD_LENGTH,
  type PasswordChange,
  passwordChangeSchema,
} from '@feenote/domain/api/accounts';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { useModalForm } from '@/components/form/useModalForm';
import { noContent } from '@/services/api/api';
import { useAccount } from '@/services/session/useAccount';

export function PasswordFormScreen(): ReactNode {
  const { api } = useAccount();
  const { control, submit, finish } = useModalForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });

  async function save(passwords: PasswordChange): Promise<void> {
    await api.post('/me/password', noContent, passwords);
    finish('Password changed');
  }

  return (
    <FormScreen title="Change password">
      <FormBody control={control} footer={<Button label="Save" onPress={() => submit(save)} />}>
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoFocus
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          hint={`At least ${MINIMUM_PASSWORD_LENGTH} characters. Your other phones will be signed out.`}
          autoComplete="new-password"
        />
      </FormBody>
    </FormScreen>
  );
}

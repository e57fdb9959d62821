import { type ProfileChanges, profileSchema, userSchema } from '@feenote/domain/api/accounts';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { useEditedFields } from '@/components/form/useEditedFields';
import { useModalForm } from '@/components/form/useModalForm';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

export function ProfileFormScreen(): ReactNode {
  const me = useMe();
  const { money } = useFormats().typed;
  const change = useOnlineChange();
  const edited = useEditedFields<ProfileChanges>(me);
  const { control, submit, finish } = useModalForm(
    profileSchema.extend({ defaultRate: money.pipe(profileSchema.shape.defaultRate) }),
    { name: me.name, defaultRate: money.encode(me.defaultRate) },
  );

  async function save(profile: ProfileChanges): Promise<void> {
    await change((api) => api.patch('/me', userSchema, edited(profile)));
    finish('Profile saved');
  }

  return (
    <FormScreen title="Profile">
      <FormBody control={control} footer={<Button label="Save" onPress={() => submit(save)} />}>
        <TextField
          control={control}
          name="name"
          label="Name"
          hint="Invoices show it beside your time."
          autoCapitalize="words"
          autoComplete="name"
        />
        {me.role === 'admin' && (
          <MoneyField
            control={control}
            name="defaultRate"
            label="Default rate"
            hint="For new time on cases that have no rate of their own."
            perHour
          />
        )}
      </FormBody>
    </FormScreen>
  );
}

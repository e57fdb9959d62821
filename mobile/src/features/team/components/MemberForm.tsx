import type { Member } from '@feenote/domain/api/accounts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { EmailField } from '@/components/form/EmailField';
import { FormBody } from '@/components/form/FormBody';
import { MoneyField } from '@/components/form/MoneyField';
import { SegmentField } from '@/components/form/SegmentField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { IdField } from '@/features/ledes/components/IdField';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';
import { TITLE_OPTIONS } from '@/features/ledes/options';

import { useMemberForm } from '../hooks/useMemberForm';
import { ROLES } from '../member-labels';

export function MemberForm({ member }: { member?: Member }): ReactNode {
  const { control, save } = useMemberForm(member);
  const role = useWatch({ control, name: 'role' });
  const hasLedes = useHasLedes();
  const footer = <Button label={member ? 'Save' : 'Send invitation'} onPress={save} />;
  return (
    <FormBody control={control} footer={footer}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!member}
      />
      {!member?.hasJoined && (
        <EmailField
          control={control}
          name="email"
          label="E-mail"
          hint="The invitation goes here, and they sign in with it."
        />
      )}
      <SegmentField
        control={control}
        name="role"
        label="Role"
        hint={ROLES[role].summary}
        segments={Object.values(ROLES)}
      />
      <MoneyField
        control={control}
        name="defaultRate"
        label="Default rate"
        hint="For new time on cases that have no rate of their own."
        perHour
      />
      {hasLedes && (
        <>
          <IdField
            control={control}
            name="timekeeperId"
            label="Timekeeper ID"
            hint="For LEDES: the ID that clients know them by. Some take only 8 characters."
          />
          <SelectField
            control={control}
            name="timekeeperTitle"
            label="Title"
            options={TITLE_OPTIONS}
          />
        </>
      )}
    </FormBody>
  );
}

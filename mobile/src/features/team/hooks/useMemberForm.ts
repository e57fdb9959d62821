import {
  type Member,
  type MemberFields,
  memberFieldsSchema,
  memberSchema,
} from '@feenote/domain/api/accounts';
import type { TypedNumbers } from '@feenote/domain/typing/typed-numbers';
import { router } from 'expo-router';

import type { FormControl } from '@/components/form/field-props';
import { useEditedFields } from '@/components/form/useEditedFields';
import { useModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { useOnlineSave } from '@/services/queries/useOnlineSave';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

interface MemberValues extends Omit<MemberFields, 'defaultRate'> {
  defaultRate: string;
  timekeeperId: string;
  timekeeperTitle: string;
}

interface MemberForm {
  control: FormControl<MemberValues>;
  save: () => Promise<void>;
}

// The rate starts empty and must be typed, so that nobody bills at zero by oversight.
const BLANK_MEMBER: MemberValues = {
  name: '',
  email: '',
  role: 'timekeeper',
  defaultRate: '',
  timekeeperId: '',
  timekeeperTitle: '',
};

const STEP_DOWN_QUESTION: Question = {
  title: 'Stop being an admin?',
  message: 'You will no longer see invoices or the team. Only another admin can undo this.',
  confirmLabel: 'Step down',
  isDestructive: true,
};

export function useMemberForm(member: Member | undefined): MemberForm {
  const me = useMe();
  const { confirm } = useDevice();
  const { typed } = useFormats();
  const saveOnline = useOnlineSave('/users', memberSchema, member?.id);
  const edited = useEditedFields<MemberFields>(member);
  const form = useModalForm<MemberValues, MemberFields>(
    memberFieldsSchema.extend({
      defaultRate: typed.money.pipe(memberFieldsSchema.shape.defaultRate),
    }),
    member ? toMemberValues(member, typed) : BLANK_MEMBER,
  );

  async function invite(fields: MemberFields): Promise<void> {
    const { id } = await saveOnline(fields);
    form.finish('Invitation sent', () => router.navigate(`/settings/team/${id}`));
  }

  async function edit(fields: MemberFields): Promise<void> {
    const changes = edited(fields);
    const stepsDown = member?.id === me.id && changes.role === 'timekeeper';
    if (stepsDown && !(await confirm(STEP_DOWN_QUESTION))) return;
    const { active } = await saveOnline(changes);
    form.finish(changes.email && active ? 'Invitation sent to the new address' : 'Changes saved');
  }

  return { control: form.control, save: () => form.submit(member ? edit : invite) };
}

function toMemberValues(member: Member, { money }: TypedNumbers): MemberValues {
  return {
    ...member,
    defaultRate: money.encode(member.defaultRate),
    timekeeperId: member.timekeeperId ?? '',
    timekeeperTitle: member.timekeeperTitle ?? '',
  };
}

import type { EventFields } from '@feenote/domain/api/events';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormBody } from '@/components/form/FormBody';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { TitleField } from '@/components/form/TitleField';
import { useModalForm } from '@/components/form/useModalForm';
import { Group } from '@/components/layout/Group';
import { CaseField } from '@/features/cases/components/CaseField';
import { creatorOf } from '@/services/calendar/reminders';
import { useAccount } from '@/services/session/useAccount';
import { type LocalRecord, shownFields } from '@/storage/local-record';

import { eventFormSchema, movedEnd, toEventValues } from '../event-form';
import { AccessNotice } from './AccessNotice';
import { ReminderField } from './ReminderField';
import { useEventActions } from '../hooks/useEventActions';

interface Props {
  opened: LocalRecord<'event'>;
  initial: EventFields;
}

export function EventForm({ opened, initial }: Props): ReactNode {
  const { records, userId } = useAccount();
  const isSaved = shownFields(opened) !== null;
  const hasCopy = records.deviceEvents.get(opened.id) !== undefined;
  const form = useModalForm(eventFormSchema, toEventValues(initial, hasCopy));
  const { control } = form;
  const { save, remove } = useEventActions(opened, form);
  const { isSubmitted } = useFormState({ control });
  const [caseId, allDay, isCopied] = useWatch({ control, name: ['caseId', 'allDay', 'isCopied'] });

  function moveEnd(earlierStart: string): void {
    const end = movedEnd(form.getValues(), earlierStart);
    form.setValue('end', end, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  return (
    <FormBody control={control} footer={<Button label="Save" onPress={save} />}>
      <TitleField
        control={control}
        name="title"
        label="Title"
        placeholder="Hearing, meeting or deadline"
        autoFocus={!isSaved}
      />
      <CaseField
        control={control}
        name="caseId"
        label="Case"
        hint={caseId ? 'The whole firm sees this event.' : 'Only its creator sees this event.'}
        isOptional
      />
      <Group>
        <SwitchField control={control} name="allDay" label="All day" />
      </Group>
      <DateTimeField
        control={control}
        name="start"
        label="Start"
        hidesTime={allDay}
        afterPick={moveEnd}
      />
      <DateTimeField control={control} name="end" label="End" hidesTime={allDay} />
      <TextField control={control} name="location" label="Location" placeholder="Optional" />
      <ReminderField control={control} creatorId={creatorOf(opened, userId)} />
      {isCopied && <AccessNotice to="calendar" />}
      <Group>
        <SwitchField
          control={control}
          name="isCopied"
          label="Add to device calendar"
          hint="The copy follows later changes."
        />
      </Group>
      {isSaved && <Button label="Delete event" variant="danger" onPress={remove} />}
    </FormBody>
  );
}

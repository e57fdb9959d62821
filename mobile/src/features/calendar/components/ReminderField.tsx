import { morningOf } from '@feenote/domain/event-days';
import { minutesInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import type { FormControl } from '@/components/form/field-props';
import type { Option } from '@/components/form/options';
import { PickerField } from '@/components/form/PickerField';
import { useAccount } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { type EventValues, readReminder } from '../event-form';
import { reminderInWords } from '../event-words';
import { AccessNotice } from './AccessNotice';

const DAYS_BEFORE = [1, 2, 7, 14].map((days) => days * minutesInDay);
const ALL_DAY_CHOICES = ['', 0, ...DAYS_BEFORE].map(String);
const TIMED_CHOICES = ['', 0, 5, 15, 30, 60, 120, ...DAYS_BEFORE].map(String);

interface Props {
  control: FormControl<EventValues>;
  creatorId: string;
}

export function ReminderField({ control, creatorId }: Props): ReactNode {
  const { records, userId } = useAccount();
  const creator = useStore(records.team.store).get(creatorId);
  const morning = useFormats().time(morningOf(useToday()).toISOString());
  const [allDay, chosen] = useWatch({ control, name: ['allDay', 'reminderMin'] });
  const isMine = creatorId === userId;

  function optionOf(value: string): Option {
    return { value, label: reminderInWords(readReminder(value), allDay) };
  }

  function hint(): string | undefined {
    if (!isMine) return `Only ${creator?.name ?? 'its creator'} is reminded of this event.`;
    return allDay && chosen !== '' ? `Counted from ${morning} on the day it starts.` : undefined;
  }

  return (
    <>
      <PickerField
        control={control}
        name="reminderMin"
        label="Reminder"
        hint={hint()}
        optionOf={optionOf}
        source={(allDay ? ALL_DAY_CHOICES : TIMED_CHOICES).map(optionOf)}
      />
      {isMine && chosen !== '' && <AccessNotice to="reminders" />}
    </>
  );
}

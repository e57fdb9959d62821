import type { Day } from '@feenote/domain/days';
import { type ReactNode, useState } from 'react';

import { useDevice } from '@/device/useDevice';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { PickerButton, type PickerRef } from './PickerButton';

interface Props {
  ref?: PickerRef;
  label: string;
  hint?: string;
  error?: string;
  day: Day | null;
  /** Shown while there is no day. */
  placeholder?: string;
  onPick: (day: Day) => void;
}

export function DateButton({ day, onPick, ...field }: Props): ReactNode {
  const { DatePicker } = useDevice();
  const { shortDay } = useFormats();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function pick(picked: Day): void {
    setIsOpen(false);
    onPick(picked);
  }

  return (
    <>
      <PickerButton
        {...field}
        chosen={day === null ? undefined : { label: shortDay(day) }}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePicker day={day ?? today} onPick={pick} onCancel={() => setIsOpen(false)} />}
    </>
  );
}

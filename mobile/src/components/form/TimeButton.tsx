import { type ReactNode, useState } from 'react';

import { useDevice } from '@/device/useDevice';
import { useFormats } from '@/services/useFormats';

import { PickerButton } from './PickerButton';

interface Props {
  label: string;
  time: Date;
  onPick: (time: Date) => void;
}

export function TimeButton({ label, time, onPick }: Props): ReactNode {
  const { TimePicker } = useDevice();
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);

  function pick(picked: Date): void {
    setIsOpen(false);
    onPick(picked);
  }

  return (
    <>
      <PickerButton
        label={label}
        chosen={{ label: formats.time(time.toISOString()) }}
        icon="time-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimePicker time={time} onPick={pick} onCancel={() => setIsOpen(false)} />}
    </>
  );
}

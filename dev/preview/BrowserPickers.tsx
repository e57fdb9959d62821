import { type ReactNode, useState } from 'react';

import type { DatePickerProps, TimePickerProps } from '@/device/device';

export function BrowserDatePicker({ day, ...callbacks }: DatePickerProps): ReactNode {
  return <InputDialog type="date" label="Day" initial={day} {...callbacks} />;
}

export function BrowserTimePicker({ time, onPick, onCancel }: TimePickerProps): ReactNode {
  return (
    <InputDialog
      type="time"
      label="Time"
      initial={time.toTimeString().slice(0, 'HH:mm'.length)}
      onPick={(clock) => onPick(new Date(`2000-01-01T${clock}`))}
      onCancel={onCancel}
    />
  );
}

interface Props {
  type: 'date' | 'time';
  label: string;
  initial: string;
  onPick: (value: string) => void;
  onCancel: () => void;
}

function InputDialog({ type, label, initial, onPick, onCancel }: Props): ReactNode {
  const [value, setValue] = useState(initial);
  return (
    <dialog ref={(dialog) => dialog?.showModal()} onCancel={onCancel}>
      <form method="dialog" onSubmit={() => onPick(value)}>
        <input
          type={type}
          aria-label={label}
          required
          value={value}
          onChange={(event) => setValue(event.target.value)}
        />{' '}
        <button>Done</button>
      </form>
    </dialog>
  );
}

import { type ReactNode, useState } from 'react';

import type { DatePickerProps } from '@/device/device';

export function BrowserDatePicker({ day, onPick, onCancel }: DatePickerProps): ReactNode {
  const [chosenDay, setChosenDay] = useState(day);
  return (
    <dialog ref={(dialog) => dialog?.showModal()} onCancel={onCancel}>
      <form method="dialog" onSubmit={() => onPick(chosenDay)}>
        <input
          type="date"
          aria-label="Day"
          required
          value={chosenDay}
          onChange={(event) => setChosenDay(event.target.value)}
        />{' '}
        <button>Done</button>
      </form>
    </dialog>
  );
}

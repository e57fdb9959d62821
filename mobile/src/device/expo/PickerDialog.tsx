import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';

interface Props {
  mode: 'date' | 'time';
  value: Date;
  onPick: (picked: Date) => void;
  onCancel: () => void;
}

/** One of Android's pickers. Drawn once, since a new callback would undo a choice under way. */
export function PickerDialog({ mode, value, onPick, onCancel }: Props): ReactNode {
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={value}
      onValueChange={(_event, picked) => onPick(picked)}
      onDismiss={onCancel}
    />
  ));
  return dialog;
}

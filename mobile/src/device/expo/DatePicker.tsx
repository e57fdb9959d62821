import { localDay, localNoon } from '@feenote/domain/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/theme';

import type { DatePickerProps } from '../device';
import { PickerDialog } from './PickerDialog';
import { PickerModal } from './PickerModal';

export const DatePicker = Platform.OS === 'ios' ? CalendarSheet : CalendarDialog;

function CalendarDialog({ day, onPick, onCancel }: DatePickerProps): ReactNode {
  return (
    <PickerDialog
      mode="date"
      value={localNoon(day)}
      onPick={(date) => onPick(localDay(date))}
      onCancel={onCancel}
    />
  );
}

/** iOS draws its calendar in place, and reports a change of month as a change of day. */
function CalendarSheet({ day, onPick, onCancel }: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [chosenDay, setChosenDay] = useState(day);

  return (
    <PickerModal onDone={() => onPick(chosenDay)} onCancel={onCancel}>
      <DateTimePicker
        display="inline"
        value={localNoon(chosenDay)}
        onValueChange={(_event, date) => setChosenDay(localDay(date))}
        accentColor={colors.accent}
        themeVariant={scheme}
      />
    </PickerModal>
  );
}

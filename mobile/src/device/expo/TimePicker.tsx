import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/theme';

import type { TimePickerProps } from '../device';
import { PickerDialog } from './PickerDialog';
import { PickerModal } from './PickerModal';

export const TimePicker = Platform.OS === 'ios' ? WheelSheet : ClockDialog;

function ClockDialog({ time, onPick, onCancel }: TimePickerProps): ReactNode {
  return <PickerDialog mode="time" value={time} onPick={onPick} onCancel={onCancel} />;
}

function WheelSheet({ time, onPick, onCancel }: TimePickerProps): ReactNode {
  const { scheme } = useTheme();
  const [chosenTime, setChosenTime] = useState(time);
  return (
    <PickerModal onDone={() => onPick(chosenTime)} onCancel={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={chosenTime}
        onValueChange={(_event, picked) => setChosenTime(picked)}
        themeVariant={scheme}
      />
    </PickerModal>
  );
}

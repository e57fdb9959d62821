import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/theme';

import type { TimePickerProps } from '../device';
import { PickerModal } from './PickerModal';

export const TimePicker = Platform.OS === 'ios' ? WheelSheet : ClockDialog;

function ClockDialog({ time, onPick, onCancel }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      value={time}
      onValueChange={(_event, picked) => onPick(picked)}
      onDismiss={onCancel}
    />
  );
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

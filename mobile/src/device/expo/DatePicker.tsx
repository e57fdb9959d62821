import { localDay, localNoon } from '@feenote/domain/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { themedStyles, useTheme } from '@/theme/theme';

import type { DatePickerProps } from '../device';

export const DatePicker = Platform.OS === 'ios' ? CalendarSheet : CalendarDialog;

function CalendarDialog({ day, onPick, onCancel }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      value={localNoon(day)}
      onValueChange={(_event, date) => onPick(localDay(date))}
      onDismiss={onCancel}
    />
  );
}

/** iOS draws its calendar in place, and reports a change of month as a change of day. */
function CalendarSheet({ day, onPick, onCancel }: DatePickerProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [chosenDay, setChosenDay] = useState(day);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable style={StyleSheet.absoluteFill} onPress={onCancel} accessible={false} />
        <View style={styles.sheet}>
          <View style={styles.actions}>
            <Button title="Cancel" color={colors.quiet} onPress={onCancel} />
            <Button title="Done" color={colors.accent} onPress={() => onPick(chosenDay)} />
          </View>
          <DateTimePicker
            display="inline"
            value={localNoon(chosenDay)}
            onValueChange={(_event, date) => setChosenDay(localDay(date))}
            accentColor={colors.accent}
            themeVariant={scheme}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    alignItems: 'center',
    paddingBottom: space.huge,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.bar,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.small,
  },
}));

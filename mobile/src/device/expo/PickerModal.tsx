import type { ReactNode } from 'react';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';

import { themedStyles, useTheme } from '@/theme/theme';

interface Props {
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The sheet around one of iOS's pickers, which bring no dialog of their own. */
export function PickerModal({ onDone, onCancel, children }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable style={StyleSheet.absoluteFill} onPress={onCancel} accessible={false} />
        <View style={styles.sheet}>
          <View style={styles.actions}>
            <Button title="Cancel" color={colors.quiet} onPress={onCancel} />
            <Button title="Done" color={colors.accent} onPress={onDone} />
          </View>
          {children}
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

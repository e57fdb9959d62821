import type { ReactNode } from 'react';

import type { TextColor } from '@/theme/colors';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: TextColor;
}

const ICON_SIZE = 24;

export function IconButton({ icon, label, onPress, color = 'accent' }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} onPress={() => onPress()} aria-label={label}>
      <Icon name={icon} color={color} size={ICON_SIZE} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ size }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touch,
    height: size.touch,
    // The icon lines up with its neighbours, and the touch area reaches past them.
    marginHorizontal: (ICON_SIZE - size.touch) / 2,
  },
}));

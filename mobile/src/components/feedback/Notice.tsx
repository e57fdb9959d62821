import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { themedStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from '../Icon';
import { Column } from '../layout/Column';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Leads to where the matter is dealt with. */
  onPress?: () => void;
}

export function Notice({
  tone,
  icon = 'alert-circle-outline',
  title,
  message,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const style = [useStyles().notice, { backgroundColor: colors.tint[tone] }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Column gap="none" flex={1}>
        {Boolean(title) && (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="detail" color={tone}>
          {message}
        </Text>
      </Column>
    </>
  );

  if (onPress) {
    return (
      <Touchable style={style} onPress={() => onPress()}>
        {content}
        <Icon name="chevron-forward" color={tone} size={18} />
      </Touchable>
    );
  }
  return (
    <View style={style} role="alert" aria-live="polite" accessible>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderRadius: radius.control,
  },
}));

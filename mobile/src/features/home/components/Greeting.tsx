import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { useNow, useToday } from '@/services/useNow';
import { themedStyles } from '@/theme/theme';

export function Greeting(): ReactNode {
  const styles = useStyles();
  const { name } = useMe();
  const { dayOfWeek } = useFormats();
  const today = useToday();
  const greeting = useNow(greetingAt);
  const [firstName] = name.split(' ');

  return (
    <View style={styles.bar}>
      <Column gap="tiny" flex={1}>
        <Text variant="detail" color="quiet" maxFontSizeMultiplier={1.4}>
          {dayOfWeek(today)}
        </Text>
        <Text variant="headline" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {greeting}, {firstName}
        </Text>
      </Column>
      <Touchable aria-label="Settings" onPress={() => router.navigate('/settings')}>
        <Avatar name={name} />
      </Touchable>
    </View>
  );
}

function greetingAt(now: Date): string {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 18 ? 'Good afternoon' : 'Good evening';
}

const useStyles = themedStyles(({ space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingTop: space.small,
  },
}));

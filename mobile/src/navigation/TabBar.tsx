import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/services/session/useAccount';
import { themedStyles } from '@/theme/theme';

import { type Tab, TABS_BY_ROLE } from './tabs';

interface Props extends BottomTabBarProps {
  /** The button between the tabs. */
  children: ReactNode;
}

export function TabBar({ state, navigation, insets, children }: Props): ReactNode {
  const styles = useStyles();
  const { left, right } = TABS_BY_ROLE[useMe().role];
  const activeGroup = state.routes[state.index]?.name;

  function open({ group }: Tab): void {
    // The active tab's stack answers this event by going back to its first screen.
    const target = state.routes.find((route) => route.name === group)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (group !== activeGroup) navigation.navigate(group);
  }

  const button = (tab: Tab): ReactNode => (
    <TabButton key={tab.group} tab={tab} isActive={tab.group === activeGroup} onPress={open} />
  );

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {left.map(button)}
      <View style={styles.middle}>{children}</View>
      {right.map(button)}
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  onPress: (tab: Tab) => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'quiet';
  return (
    <Touchable
      style={styles.tab}
      role="tab"
      aria-label={tab.label}
      aria-selected={isActive}
      onPress={() => onPress(tab)}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} color={color} size={24} />
      <Text variant="label" color={color} numberOfLines={1} allowFontScaling={false}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.small },
  middle: { flex: 1, alignItems: 'center' },
}));

import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { type Action, useAction } from '../useAction';
import { Group } from './Group';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  note?: string;
  isDestructive?: boolean;
  /** Absent where it cannot be done now, which `note` then explains. */
  action?: Action;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Group>
        {items.map((item) => (
          <MenuRow key={item.label} item={item} onClose={onClose} />
        ))}
      </Group>
    </Sheet>
  );
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactNode {
  const { run } = useAction(() => {
    onClose();
    return item.action?.();
  });
  const tone = toneOf(item);
  return (
    <ListRow
      leading={<IconTile icon={item.icon} tone={tone} />}
      title={item.label}
      titleColor={tone === 'accent' ? 'text' : tone}
      subtitle={item.note}
      onPress={item.action && run}
    />
  );
}

function toneOf({ action, isDestructive }: MenuItem): Tone {
  if (!action) return 'quiet';
  return isDestructive ? 'bad' : 'accent';
}

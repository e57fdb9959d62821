import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from './ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  icon: IconName;
  tone?: Tone;
  href: Href;
}

/** A row that opens another screen. */
export function LinkRow({ icon, tone, href, ...props }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      chevron
      onPress={() => router.navigate(href)}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';

export interface DataKind {
  icon: IconName;
  title: string;
  subtitle: string;
  /** A kind of which there is none is left out. */
  count?: number;
}

const FATES = {
  erased: { title: 'Erased', tone: 'bad' },
  kept: { title: 'Kept by the firm', tone: 'quiet' },
} as const;

interface Props {
  fate: keyof typeof FATES;
  kinds: DataKind[];
}

/** The kinds of data that an erasure removes, or those that it leaves. */
export function FateSection({ fate, kinds }: Props): ReactNode {
  const { title, tone } = FATES[fate];
  const present = kinds.filter(({ count }) => count !== 0);
  if (present.length === 0) return null;
  return (
    <Section title={title}>
      <Group>
        {present.map((kind) => (
          <ListRow
            key={kind.icon}
            leading={<IconTile icon={kind.icon} tone={tone} />}
            title={kind.title}
            subtitle={kind.subtitle}
          />
        ))}
      </Group>
    </Section>
  );
}

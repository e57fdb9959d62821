import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { LinkRow } from '@/components/layout/LinkRow';
import { ListRow } from '@/components/layout/ListRow';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

export function AccountSection(): ReactNode {
  const me = useMe();
  const rate = useFormats().rate(me.defaultRate);
  return (
    <Group>
      <ListRow
        leading={<Avatar name={me.name} />}
        title={me.name}
        subtitle={[me.email]}
        chevron
        onPress={() => router.navigate('/profile-form')}
      />
      {me.role === 'admin' ? (
        <LinkRow
          icon="pricetag-outline"
          tone={me.defaultRate > 0 ? 'accent' : 'caution'}
          title="Default rate"
          subtitle={rate}
          href="/profile-form"
        />
      ) : (
        <ListRow
          leading={<IconTile icon="pricetag-outline" tone="quiet" />}
          title="Default rate"
          subtitle={`${rate} · set by an admin`}
        />
      )}
      <LinkRow icon="key-outline" title="Change password" href="/password-form" />
    </Group>
  );
}

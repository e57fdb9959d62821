import type { Member } from '@feenote/domain/api/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import type { BadgeProps } from '@/components/Badge';
import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import { badgeOf, ROLES } from '../member-labels';

const ME: BadgeProps = { label: 'You', tone: 'accent' };

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { rate } = useFormats();
  const isMe = useMe().id === member.id;
  const standing = badgeOf(member);
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      titleColor={member.active ? 'text' : 'quiet'}
      subtitle={joinDetails(ROLES[member.role].label, !standing && rate(member.defaultRate))}
      badge={isMe ? ME : standing}
      onPress={() => router.navigate(`/settings/team/${member.id}`)}
    />
  );
}

import type { Member } from '@feenote/domain/api/accounts';
import { TIMEKEEPER_TITLES } from '@feenote/domain/ledes/timekeeper-titles';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { joinDetails } from '@/components/join-details';
import { Column } from '@/components/layout/Column';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { RecordName } from '@/components/layout/RecordName';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';
import { useFormats } from '@/services/useFormats';

import { ROLES } from '../member-labels';

export function MemberSummary({ member }: { member: Member }): ReactNode {
  const { rate } = useFormats();
  const { name, email, role, defaultRate, timekeeperId, timekeeperTitle } = member;
  const hasLedes = useHasLedes();
  const title = TIMEKEEPER_TITLES[timekeeperTitle ?? ''] ?? 'No title';
  return (
    <>
      <Row gap="medium">
        <Avatar name={name} />
        <Column gap="none" flex={1}>
          <RecordName>{name}</RecordName>
          <Text variant="detail" color="quiet" selectable>
            {email}
          </Text>
        </Column>
      </Row>
      <Group>
        <ListRow
          leading={<IconTile icon="shield-checkmark-outline" />}
          title={ROLES[role].label}
          subtitle={ROLES[role].summary}
        />
        <ListRow
          leading={
            <IconTile icon="pricetag-outline" tone={defaultRate > 0 ? 'accent' : 'caution'} />
          }
          title={rate(defaultRate)}
          subtitle="On cases with no rate of their own"
        />
        {hasLedes && (
          <ListRow
            leading={<IconTile icon="id-card-outline" />}
            title={joinDetails(timekeeperId ?? 'No ID', title)}
            subtitle="Timekeeper ID and title, for LEDES"
          />
        )}
      </Group>
    </>
  );
}

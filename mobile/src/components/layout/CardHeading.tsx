import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../Badge';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Column } from './Column';
import { Row } from './Row';
import { useRoom } from './useRoom';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  badge: BadgeProps;
}

const ROOM_FOR_BADGE_BESIDE = 300;

/** Opens a card that is about one thing and its state. */
export function CardHeading({ icon, title, subtitle, badge }: Props): ReactNode {
  const isStacked = useRoom() < ROOM_FOR_BADGE_BESIDE;

  return (
    <Row gap="medium">
      <IconTile icon={icon} />
      <Column gap="none" flex={1}>
        <Row spread>
          <Text variant="strong">{title}</Text>
          {!isStacked && <Badge {...badge} />}
        </Row>
        <Text variant="caption" color="quiet">
          {subtitle}
        </Text>
        {isStacked && (
          <Row>
            <Badge {...badge} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

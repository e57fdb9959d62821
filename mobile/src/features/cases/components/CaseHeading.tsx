import type { Case, CaseBasics, CaseStatus } from '@feenote/domain/api/cases';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '@/components/Badge';
import { joinDetails } from '@/components/join-details';
import { Column } from '@/components/layout/Column';
import { RecordName } from '@/components/layout/RecordName';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { type ScreenFormats, useFormats } from '@/services/useFormats';

import { hasBilling } from '../queries';

const BADGES: Record<CaseStatus, BadgeProps> = {
  open: { label: 'Open', tone: 'good' },
  closed: { label: 'Closed', tone: 'quiet' },
};

export function CaseHeading({ matter }: { matter: Case | CaseBasics }): ReactNode {
  const formats = useFormats();
  return (
    <Column gap="tiny">
      <Row spread align="baseline">
        <RecordName>{matter.title}</RecordName>
        <Badge {...BADGES[matter.status]} />
      </Row>
      <Text variant="detail" color="quiet">
        {joinDetails(matter.clientName, matter.matterNo, termsOf(matter, formats))}
      </Text>
    </Column>
  );
}

function termsOf(matter: Case | CaseBasics, formats: ScreenFormats): string {
  if (matter.billingType === 'flat') {
    return hasBilling(matter) ? `${formats.money(matter.flatFee ?? 0)} flat fee` : 'Flat fee';
  }
  const rate = hasBilling(matter) ? matter.hourlyRate : matter.myRate;
  return rate === null ? 'Hourly' : formats.rate(rate);
}

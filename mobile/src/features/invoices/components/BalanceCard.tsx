import type { Invoice } from '@feenote/domain/api/invoices';
import { isUnpaid } from '@feenote/domain/billing/invoice-state';
import { invoiceBadge } from '@feenote/domain/billing/invoice-words';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { joinDetails } from '@/components/join-details';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { useFormats } from '@/services/useFormats';

export function BalanceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { money, shortDay } = useFormats();
  const { status, paid, total } = invoice;
  const isPayable = status !== 'draft' && status !== 'void' && total > 0;
  const headline = isUnpaid(invoice)
    ? { label: `Balance due ${shortDay(invoice.dueDate)}`, amount: invoice.balance }
    : { label: 'Total', amount: total };

  return (
    <Card>
      <Column gap="none">
        <Row spread>
          <Text variant="label" color="quiet">
            {headline.label}
          </Text>
          <Badge {...invoiceBadge(invoice)} />
        </Row>
        <Text
          variant="hero"
          color={status === 'void' ? 'quiet' : 'text'}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {money(headline.amount)}
        </Text>
      </Column>
      {isPayable && <ProgressBar share={paid / total} />}
      <Text variant="detail" color="quiet">
        {joinDetails(isPayable && `${money(paid)} paid of ${money(total)}`, invoice.clientName)}
      </Text>
    </Card>
  );
}

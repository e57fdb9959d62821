import type { InvoiceLine } from '@feenote/domain/api/invoices';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { joinDetails } from '@/components/join-details';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { ListRow } from '@/components/layout/ListRow';
import { LongGroup } from '@/components/layout/LongGroup';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { useFormats } from '@/services/useFormats';

import { Totals } from '../components/Totals';
import { useInvoice } from '../queries';

export function InvoiceLinesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  return (
    <Screen>
      <Header title="Lines" />
      <ScrollPage>
        <Loaded query={query}>
          {(invoice) => (
            <>
              {invoice.lines.length > 0 && (
                <LongGroup items={invoice.lines} renderItem={(line) => <LineRow line={line} />} />
              )}
              <Card>
                <Totals sums={invoice} />
              </Card>
            </>
          )}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}

function LineRow({ line }: { line: InvoiceLine }): ReactNode {
  const { hours, money, number, shortDay } = useFormats();
  const isTime = line.kind === 'time';
  const working = `${isTime ? hours(line.minutes) : number(line.quantity)} × ${money(line.rate)}`;
  const details = joinDetails(shortDay(line.date), working, isTime && line.timekeeper);
  return (
    <ListRow
      title={line.description}
      subtitle={line.kind === 'flat' ? null : details}
      amount={money(line.amount)}
    />
  );
}

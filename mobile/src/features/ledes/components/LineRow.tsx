import type { InvoiceLine } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

interface Props {
  line: InvoiceLine;
  isTicked: boolean;
  onPress: () => void;
}

export function LineRow({ line, isTicked, onPress }: Props): ReactNode {
  const { money, shortDay } = useFormats();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      leading={
        <Icon
          name={isTicked ? 'checkbox' : 'square-outline'}
          color={isTicked ? 'accent' : 'quiet'}
          size={24}
        />
      }
      title={line.description}
      subtitle={joinDetails(shortDay(line.date), line.category ?? line.timekeeper)}
      amount={money(line.amount)}
      value={joinDetails(line.taskCode, line.activityCode, line.expenseCode)}
      onPress={onPress}
    />
  );
}

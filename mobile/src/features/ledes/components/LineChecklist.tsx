import type { InvoiceLine } from '@feenote/domain/api/invoices';
import { type ReactNode, useState } from 'react';

import { Checklist } from '@/components/form/Checklist';
import { joinDetails } from '@/components/join-details';
import { useFormats } from '@/services/useFormats';

import { CodeButtons } from './CodeButtons';

interface Props {
  title: string;
  invoiceId: string;
  lines: InvoiceLine[];
  /** Lines that lack their code start ticked. */
  lacksCode?: boolean;
}

/** Lines to tick, and give one code together. */
export function LineChecklist({ title, invoiceId, lines, lacksCode = false }: Props): ReactNode {
  const { money, shortDay } = useFormats();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  if (lines.length === 0) return null;

  const firstTickedIds = lacksCode ? lines.map((line) => line.id) : [];
  const tickedIds = chosenIds ?? firstTickedIds;
  const ticked = new Set(tickedIds);
  return (
    <Checklist
      title={title}
      items={lines}
      describe={(line) => ({
        title: line.description,
        subtitle: joinDetails(shortDay(line.date), line.category ?? line.timekeeper),
        amount: money(line.amount),
        value: joinDetails(line.taskCode, line.activityCode, line.expenseCode),
      })}
      tickedIds={tickedIds}
      onChange={setChosenIds}
    >
      <CodeButtons
        invoiceId={invoiceId}
        lines={lines.filter((line) => ticked.has(line.id))}
        lacksCode={lacksCode}
        onSaved={() => setChosenIds(null)}
      />
    </Checklist>
  );
}

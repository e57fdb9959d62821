import type { InvoiceLine } from '@feenote/domain/api/invoices';
import { xor } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';

import { LongGroup } from '@/components/layout/LongGroup';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';

import { CodeButtons } from './CodeButtons';
import { LineRow } from './LineRow';

interface Props {
  title: string;
  invoiceId: string;
  lines: InvoiceLine[];
  /** Lines that lack their code start ticked. */
  lacksCode?: boolean;
}

/** Lines to tick, and give one code together. */
export function LineChecklist({ title, invoiceId, lines, lacksCode = false }: Props): ReactNode {
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  if (lines.length === 0) return null;

  const allIds = lines.map((line) => line.id);
  const tickedIds = new Set(chosenIds ?? (lacksCode ? allIds : []));
  const ticked = lines.filter((line) => tickedIds.has(line.id));
  const tickAllOrNone =
    ticked.length === lines.length ? (
      <TextButton label="Clear" onPress={() => setChosenIds([])} />
    ) : (
      <TextButton label="Select all" onPress={() => setChosenIds(allIds)} />
    );

  return (
    <Section title={title} aside={tickAllOrNone}>
      <LongGroup
        items={lines}
        renderItem={(line) => (
          <LineRow
            line={line}
            isTicked={tickedIds.has(line.id)}
            onPress={() => setChosenIds(xor([...tickedIds], [line.id]))}
          />
        )}
      />
      <CodeButtons
        invoiceId={invoiceId}
        lines={ticked}
        lacksCode={lacksCode}
        onSaved={() => setChosenIds(null)}
      />
    </Section>
  );
}

import type { InvoiceLine } from '@feenote/domain/api/invoices';
import { formatCount } from '@feenote/domain/formats';
import { type CodeName, CODES_OF_LINE } from '@feenote/domain/ledes/utbms';
import { groupBy, uniq } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { CODE_BY_CATEGORY } from '@/features/expenses/categories';

import { CODE_LABELS, searchCodes } from '../options';
import { useSetLineCodes } from '../queries';
import { SavingPicker } from './SavingPicker';

interface Props {
  invoiceId: string;
  lines: InvoiceLine[];
  /** Offers only the code that LEDES needs. */
  lacksCode: boolean;
  onSaved: () => void;
}

export function CodeButtons({ invoiceId, lines, lacksCode, onSaved }: Props): ReactNode {
  const setLineCodes = useSetLineCodes(invoiceId);
  const [picking, setPicking] = useState<CodeName | null>(null);
  const names = uniq(lines.flatMap<CodeName>((line) => CODES_OF_LINE[line.kind]));
  const offered = lacksCode ? names.slice(0, 1) : names;
  const suggestible = lacksCode ? lines.filter(suggestedCode) : [];

  async function save(name: CodeName, code: string, chosen = lines): Promise<void> {
    await setLineCodes({ lineIds: chosen.map((line) => line.id), [name]: code });
    onSaved();
  }

  async function codeByCategory(): Promise<void> {
    const groups = Object.entries(groupBy(suggestible, suggestedCode));
    await Promise.all(groups.map(([code, group]) => save('expenseCode', code, group)));
  }

  return (
    <>
      {suggestible.length > 0 && (
        <Button label="Code each by its category" variant="secondary" onPress={codeByCategory} />
      )}
      {offered.map((name) => (
        <Button
          key={name}
          label={`Set ${CODE_LABELS[name].toLowerCase()} for ${formatCount(lines.length, 'line')}`}
          variant={lacksCode ? 'primary' : 'secondary'}
          onPress={() => setPicking(name)}
        />
      ))}
      {picking && (
        <SavingPicker
          title={CODE_LABELS[picking]}
          source={(text) => searchCodes(picking, text)}
          save={(code) => save(picking, code)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

function suggestedCode({ category }: InvoiceLine): string {
  return CODE_BY_CATEGORY.get(category ?? '') ?? '';
}

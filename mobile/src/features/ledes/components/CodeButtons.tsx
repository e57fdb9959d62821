import type { InvoiceLine } from '@feenote/domain/api/invoices';
import { type CodeName, CODES_OF_LINE } from '@feenote/domain/ledes/utbms';
import { groupBy, uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CODE_BY_CATEGORY } from '@/features/expenses/categories';

import { useSetLineCodes } from '../queries';
import { CodeButton } from './CodeButton';

interface Props {
  invoiceId: string;
  lines: InvoiceLine[];
  /** Offers only the code that LEDES needs. */
  lacksCode: boolean;
  onSaved: () => void;
}

export function CodeButtons({ invoiceId, lines, lacksCode, onSaved }: Props): ReactNode {
  const setLineCodes = useSetLineCodes(invoiceId);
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
        <CodeButton
          key={name}
          name={name}
          lineCount={lines.length}
          isNeeded={lacksCode}
          save={(code) => save(name, code)}
        />
      ))}
    </>
  );
}

function suggestedCode({ category }: InvoiceLine): string {
  return CODE_BY_CATEGORY.get(category ?? '') ?? '';
}

import type { Invoice } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { Fact } from '@/components/layout/Fact';
import { useFormats } from '@/services/useFormats';

export type Sums = Pick<Invoice, 'subtotal' | 'discount' | 'taxPct' | 'tax' | 'total'>;

export function Totals({ sums }: { sums: Sums }): ReactNode {
  const { money, number } = useFormats();
  const { subtotal, discount, taxPct, tax, total } = sums;
  return (
    <Column gap="tiny">
      {(discount > 0 || taxPct > 0) && <Fact label="Subtotal" value={money(subtotal)} />}
      {discount > 0 && <Fact label="Discount" value={money(-discount)} />}
      {taxPct > 0 && <Fact label={`Tax ${number(taxPct)}%`} value={money(tax)} />}
      <Fact label="Total" value={money(total)} strong />
    </Column>
  );
}

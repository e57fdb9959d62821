import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { type Segment, Segments } from '@/components/layout/Segments';
import { TextButton } from '@/components/TextButton';

/** No status means all invoices. */
export type StatusFilter = 'draft' | 'unpaid' | 'paid' | 'void' | 'excess' | undefined;

interface Props {
  status: StatusFilter;
  onChange: (status: StatusFilter) => void;
}

const SEGMENTS: Segment<StatusFilter>[] = [
  { value: undefined, label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
];

export function InvoiceFilter({ status, onChange }: Props): ReactNode {
  if (status === 'excess') {
    const showAll = <TextButton label="Show all" onPress={() => onChange(undefined)} />;
    return <Section title="With money to return" aside={showAll} />;
  }
  return <Segments segments={SEGMENTS} value={status} onChange={onChange} />;
}

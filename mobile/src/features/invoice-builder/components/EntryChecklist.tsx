import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { BadgeProps } from '@/components/Badge';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Checklist } from '@/components/form/Checklist';
import type { FormControl } from '@/components/form/field-props';
import { useEntryDetails } from '@/features/entries/hooks/useEntryDetails';
import { useFormats } from '@/services/useFormats';

import type { BuilderValues } from '../builder-form';
import type { Selection } from '../hooks/useSelection';
import type { Materials } from '../queries';

interface Props {
  control: FormControl<BuilderValues>;
  selection: Selection;
  materials: Materials;
}

const HELD: BadgeProps = { label: 'In another draft', tone: 'caution' };

export function EntryChecklist({ control, selection, materials }: Props): ReactNode {
  const { money, number } = useFormats();
  const detailsOf = useEntryDetails();
  const { value: tickedIds, onChange } = useController({ control, name: 'tickedIds' }).field;
  const { listed, ticked } = selection;
  const noun = listed.length === 1 ? 'entry' : 'entries';
  const heldIds = idsInOtherDrafts(materials);

  if (listed.length === 0) {
    return <EmptyNote>No unbilled time or expenses in this period.</EmptyNote>;
  }
  return (
    <Checklist
      title={`${number(ticked.length)} of ${number(listed.length)} ${noun}`}
      items={listed}
      describe={(entry) => ({
        title: entry.title,
        subtitle: detailsOf(entry),
        amount: entry.amount === null ? null : money(entry.amount),
        badge: heldIds.has(entry.id) ? HELD : null,
      })}
      tickedIds={tickedIds}
      onChange={onChange}
    />
  );
}

function idsInOtherDrafts({ unbilled, draft }: Materials): Set<string> {
  const held = [...unbilled.timeEntries, ...unbilled.expenses].filter((entry) =>
    entry.draftIds.some((draftId) => draftId !== draft?.id),
  );
  return new Set(held.map((entry) => entry.id));
}

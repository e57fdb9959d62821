import { formatCount } from '@feenote/domain/formats';
import { union, xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { BadgeProps } from '@/components/Badge';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import type { FormControl } from '@/components/form/field-props';
import { CheckRow } from '@/components/layout/CheckRow';
import { LongGroup } from '@/components/layout/LongGroup';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';
import type { EntrySummary } from '@/features/entries/entry-summary';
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

export function EntryChecklist({
  control,
  selection: { listed, ticked },
  materials,
}: Props): ReactNode {
  const { money } = useFormats();
  const detailsOf = useEntryDetails();
  const { value: tickedIds, onChange } = useController({ control, name: 'tickedIds' }).field;
  const heldIds = idsInOtherDrafts(materials);
  if (listed.length === 0)
    return <EmptyNote>No unbilled time or expenses in this period.</EmptyNote>;

  function renderEntry(entry: EntrySummary): ReactNode {
    return (
      <CheckRow
        isTicked={tickedIds.includes(entry.id)}
        title={entry.title}
        subtitle={detailsOf(entry)}
        amount={entry.amount === null ? null : money(entry.amount)}
        badge={heldIds.has(entry.id) ? HELD : null}
        onPress={() => onChange(xor(tickedIds, [entry.id]))}
      />
    );
  }

  const listedIds = listed.map((entry) => entry.id);
  const tickAllOrNone =
    ticked.length === listed.length ? (
      <TextButton label="Clear" onPress={() => onChange([])} />
    ) : (
      <TextButton label="Select all" onPress={() => onChange(union(tickedIds, listedIds))} />
    );

  return (
    <Section
      title={`${ticked.length} of ${formatCount(listed.length, 'entry', 'entries')}`}
      aside={tickAllOrNone}
    >
      <LongGroup items={listed} renderItem={renderEntry} />
    </Section>
  );
}

function idsInOtherDrafts({ unbilled, draft }: Materials): Set<string> {
  const held = [...unbilled.timeEntries, ...unbilled.expenses].filter((entry) =>
    entry.draftIds.some((draftId) => draftId !== draft?.id),
  );
  return new Set(held.map((entry) => entry.id));
}

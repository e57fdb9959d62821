import { union, xor } from 'es-toolkit/array';
import { type ComponentProps, Fragment, type ReactNode, useState } from 'react';

import { useFormats } from '@/services/useFormats';

import { ChecklistSheet } from './ChecklistSheet';
import { CheckRow } from '../layout/CheckRow';
import { Group } from '../layout/Group';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';
import { TextButton } from '../TextButton';

interface Props<Item> {
  title: string;
  items: Item[];
  describe: (item: Item) => ComponentProps<typeof ListRow> & { subtitle: string };
  tickedIds: string[];
  onChange: (tickedIds: string[]) => void;
  children?: ReactNode;
}

const MOST_ON_PAGE = 8;

/** Rows to tick. A long list opens in a sheet, so that what follows it stays within reach. */
export function Checklist<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { title, items, describe, tickedIds, onChange, children } = props;
  const { number } = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const ticked = new Set(tickedIds);
  const allIds = items.map((item) => item.id);
  const tickedCount = allIds.filter((id) => ticked.has(id)).length;

  function renderRow(item: Item): ReactNode {
    const toggle = (): void => onChange(xor(tickedIds, [item.id]));
    return <CheckRow {...describe(item)} isTicked={ticked.has(item.id)} onPress={toggle} />;
  }

  const tickAllOrNone =
    tickedCount === items.length ? (
      <TextButton label="Clear" onPress={() => onChange([])} />
    ) : (
      <TextButton label="Select all" onPress={() => onChange(union(tickedIds, allIds))} />
    );
  return (
    <Section title={title} aside={tickAllOrNone}>
      <Group>
        {items.slice(0, MOST_ON_PAGE).map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
        {items.length > MOST_ON_PAGE && (
          <ListRow
            title="See all"
            titleColor="accent"
            value={`${number(items.length - MOST_ON_PAGE)} more`}
            chevron
            onPress={() => setIsOpen(true)}
          />
        )}
      </Group>
      {children}
      {isOpen && (
        <ChecklistSheet
          title={`${number(tickedCount)} of ${number(items.length)} ticked`}
          items={items}
          describe={describe}
          renderRow={renderRow}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}

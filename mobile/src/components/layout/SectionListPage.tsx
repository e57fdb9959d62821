import type { ReactElement, ReactNode } from 'react';

import { GroupSlice } from './GroupSlice';
import { ListPage } from './ListPage';
import { Section } from './Section';
import { type ListSection, type SectionedRow, sectionedRows } from './sectioned-rows';
import { Text } from '../Text';

interface Props<Item> {
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A long list whose rows stand in groups, each under a heading. */
export function SectionListPage<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { sections, renderRow, ...listProps } = props;

  function renderItem(row: SectionedRow<Item>): ReactElement {
    if (row.type === 'heading') return <Heading title={row.title} total={row.total} />;
    return (
      <GroupSlice index={row.index} count={row.count}>
        {renderRow(row.item)}
      </GroupSlice>
    );
  }

  return (
    <ListPage
      items={sectionedRows(sections)}
      renderItem={renderItem}
      getItemType={(row) => row.type}
      {...listProps}
    />
  );
}

function Heading({ title, total }: { title: string; total?: string }): ReactNode {
  const aside = (
    <Text variant="label" color="quiet" tabular>
      {total}
    </Text>
  );
  return <Section title={title} aside={total !== undefined && aside} />;
}

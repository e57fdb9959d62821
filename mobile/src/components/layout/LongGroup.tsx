import { Fragment, type ReactNode, useState } from 'react';

import { Group } from './Group';
import { ListRow } from './ListRow';

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

const ROWS_AT_A_TIME = 30;

/** A `Group` inside a scrolling page, which draws more of its rows on request. */
export function LongGroup<Item extends { id: string }>({
  items,
  renderItem,
}: Props<Item>): ReactNode {
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  return (
    <Group>
      {items.slice(0, shownCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > shownCount && (
        <ListRow
          title="Show more"
          titleColor="accent"
          value={`${items.length - shownCount} more`}
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
    </Group>
  );
}

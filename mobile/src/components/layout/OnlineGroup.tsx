import { Fragment, type ReactNode } from 'react';

import type { OnlineList } from '@/services/queries/useOnlineList';

import { Button } from '../Button';
import { Group } from './Group';
import { ListStatus } from '../feedback/ListStatus';

interface Props<Item> {
  list: OnlineList<Item>;
  renderRow: (item: Item) => ReactNode;
  empty: ReactNode;
}

/** One of the server's lists as a `Group` inside a scrolling page. */
export function OnlineGroup<Item extends { id: string }>({
  list,
  renderRow,
  empty,
}: Props<Item>): ReactNode {
  const items = list.items ?? [];
  return (
    <>
      {items.length > 0 && (
        <Group>
          {items.map((item) => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
        </Group>
      )}
      <ListStatus
        list={list}
        empty={empty}
        more={<Button variant="secondary" label="Show more" onPress={list.loadMore} />}
      />
    </>
  );
}

import { type Href, router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import type { OnlineList } from '@/services/queries/useOnlineList';

import { Group } from './Group';
import { ListRow } from './ListRow';
import { ListStatus } from '../feedback/ListStatus';

interface Props<Item> {
  list: OnlineList<Item>;
  renderRow: (item: Item) => ReactNode;
  empty: ReactNode;
  wholeList: Href;
}

const MOST_SHOWN = 5;

/** The first rows of one of the server's lists, and the way to the rest. */
export function ListExcerpt<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { list, renderRow, empty, wholeList } = props;
  if (!list.items?.length) return <ListStatus list={list} empty={empty} more={null} />;
  return (
    <Group>
      {list.items.slice(0, MOST_SHOWN).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {list.items.length > MOST_SHOWN && (
        <ListRow
          title="See all"
          titleColor="accent"
          chevron
          onPress={() => router.push(wholeList)}
        />
      )}
    </Group>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OnlineList } from '@/services/queries/useOnlineList';

import { Card } from './Card';
import { ListPage } from './ListPage';
import { usePageStyles } from './page-styles';
import { ListStatus } from '../feedback/ListStatus';
import { Loading } from '../feedback/Loading';

interface Props<Item> {
  list: OnlineList<Item>;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  empty: ReactNode;
}

/** One of the server's lists as a page of cards, which loads more as it is scrolled. */
export function OnlineListPage<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { list, renderRow, header, empty } = props;
  const styles = usePageStyles();
  return (
    <ListPage
      items={list.items ?? []}
      renderItem={(item) => (
        <View style={styles.gapAbove}>
          <Card flush>{renderRow(item)}</Card>
        </View>
      )}
      header={header}
      footer={<ListStatus list={list} empty={empty} more={<Loading />} />}
      onEndReached={list.loadMore}
    />
  );
}

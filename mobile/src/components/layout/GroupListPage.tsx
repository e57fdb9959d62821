import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupSlice } from './GroupSlice';
import { ListPage } from './ListPage';
import { usePageStyles } from './page-styles';

interface Props<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  header: ReactNode;
}

/** A page that ends in one long `Group`, of which only the rows in sight are drawn. */
export function GroupListPage<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { items, renderRow, header } = props;
  const styles = usePageStyles();
  return (
    <ListPage
      items={items.map((item, index) => ({ id: item.id, item, index }))}
      renderItem={({ item, index }) => (
        <View style={index === 0 && styles.gapAbove}>
          <GroupSlice index={index} count={items.length}>
            {renderRow(item)}
          </GroupSlice>
        </View>
      )}
      header={header}
    />
  );
}

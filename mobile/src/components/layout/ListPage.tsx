import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePageStyles } from './page-styles';
import { useRefreshControl } from './useRefreshControl';
import { OfflineBanner } from '../feedback/OfflineBanner';

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The body of a signed-in screen that is one long list. Only the rows in sight are drawn. */
export function ListPage<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { items, renderItem, header, footer, ...listProps } = props;
  const styles = usePageStyles();
  const refreshControl = useRefreshControl();
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        <View style={styles.gaps}>
          <OfflineBanner />
          {header}
        </View>
      }
      ListFooterComponent={<View>{footer}</View>}
      contentContainerStyle={styles.margins}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a new first row would arrive above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

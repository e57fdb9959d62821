import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OnlineList } from '@/services/queries/useOnlineList';

import { ErrorState } from './ErrorState';
import { Loading } from './Loading';
import { usePageStyles } from '../layout/page-styles';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface Props {
  list: OnlineList<unknown>;
  empty: ReactNode;
  /** Shown while further pages remain. */
  more: ReactNode;
}

/** What follows the rows of an online list. */
export function ListStatus({ list, empty, more }: Props): ReactNode {
  if (list.error && list.items?.length) return <RefreshFailure list={list} />;
  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  if (!list.items) return <Loading />;
  if (list.items.length === 0) return empty;
  return list.hasMore && more;
}

function RefreshFailure({ list }: Pick<Props, 'list'>): ReactNode {
  const page = usePageStyles();
  return (
    <View style={page.gapAbove}>
      <Row spread>
        <Text variant="detail" color="quiet">
          {list.hasMore ? 'The rest of this list did not load.' : 'This list may be out of date.'}
        </Text>
        <TextButton label="Try again" onPress={list.retry} />
      </Row>
    </View>
  );
}

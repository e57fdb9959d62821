import type { ReactNode } from 'react';

import type { OnlineList } from '@/services/queries/useOnlineList';

import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

interface Props {
  list: OnlineList<unknown>;
  empty: ReactNode;
  /** Shown while further pages remain. */
  more: ReactNode;
}

/** What follows the rows of an online list. */
export function ListStatus({ list, empty, more }: Props): ReactNode {
  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  if (!list.items) return <Loading />;
  if (list.items.length === 0) return empty;
  return list.hasMore && more;
}

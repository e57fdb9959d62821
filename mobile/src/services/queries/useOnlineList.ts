import { pageOf } from '@feenote/domain/api/pages';
import { useInfiniteQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useDebounce } from 'use-debounce';
import type { z } from 'zod';

import { ApiError } from '@/services/api/errors';
import { useAccount } from '@/services/session/useAccount';

import { useRefreshInterval } from './useRefreshInterval';

const TYPING_PAUSE_MS = 200;

export interface OnlineList<Item> {
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
  retry: () => Promise<unknown>;
}

/** One of the server's lists, a page at a time. */
export function useOnlineList<Item>(
  url: string,
  itemSchema: z.ZodType<Item, Item>,
  { search: typed, ...filter }: { search?: string } = {},
): OnlineList<Item> {
  const { api } = useAccount();
  const [search] = useDebounce(typed, TYPING_PAUSE_MS);
  const refetchInterval = useRefreshInterval(url);
  const query = useInfiniteQuery({
    queryKey: [url, filter, search],
    queryFn: ({ pageParam }) =>
      api.get(url, pageOf(itemSchema), { ...filter, search, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    // While a search is typed the rows stay. Those of another filter would mislead.
    placeholderData: (rows, earlier) =>
      isEqual(earlier?.queryKey.slice(0, 2), [url, filter]) ? rows : undefined,
    refetchInterval,
  });

  async function loadNextPage(): Promise<void> {
    // A query makes one request at a time, so a refresh that is under way goes first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    items: query.data?.pages.flatMap((page) => page.items),
    error: query.error,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage) void loadNextPage();
    },
    retry: query.isFetchNextPageError ? () => query.fetchNextPage() : () => query.refetch(),
  };
}

/** Shows the phone's own copy, which has no balances, until the server's list arrives. */
export function withOfflineCopy<Item>(
  list: OnlineList<Item>,
  readCopy: () => Item[],
): OnlineList<Item> {
  const wasRefused = list.error instanceof ApiError && list.error.status < 500;
  if (list.items || wasRefused) return list;
  const items = readCopy();
  const mayStillArrive = items.length === 0 && !list.error;
  return mayStillArrive ? list : { ...list, items, error: null };
}

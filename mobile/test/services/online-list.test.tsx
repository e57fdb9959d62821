import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { createQueryClient } from '@/services/queries/query-client';
import { useOnlineList } from '@/services/queries/useOnlineList';
import { AccountContext } from '@/services/session/useAccount';

import { stopTimers } from '../support/timers';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/device/useDevice', () => ({ useDevice: () => ({ isInFront: () => true }) }));

const passSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1_000));

let get, list;
beforeEach(async () => {
  stopTimers();
  get = jest.fn(async () => ({ items: ['row'], nextCursor: 'more' }));
  const account = { api: { get }, queries: createQueryClient() };
  const wrapper = ({ children }) => (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
  list = renderHook((filter) => useOnlineList('/invoices', z.string(), filter), { wrapper });
  await passSeconds(0);
});

test.each([1, 4])('a list of %i pages makes four requests a minute', async (pageCount) => {
  for (let loaded = 1; loaded < pageCount; loaded++) {
    list.result.current.loadMore();
    await passSeconds(0.1);
  }
  get.mockClear();

  await passSeconds(61);

  expect(get).toHaveBeenCalledTimes(4);
  expect(list.result.current.items).toHaveLength(pageCount);
});

test('the rows stay while a search is under way', async () => {
  get.mockReturnValue(new Promise(() => {}));

  list.rerender({ search: 'nor' });
  await passSeconds(1);

  expect(list.result.current.items).toEqual(['row']);
});

test('another filter does not show the rows of the last', () => {
  list.rerender({ status: 'paid' });

  expect(list.result.current.items).toBeUndefined();
});

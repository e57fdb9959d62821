import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { createQueryClient } from '@/services/queries/query-client';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useWatchedRecord } from '@/services/queries/useWatchedRecord';
import { AccountContext } from '@/services/session/useAccount';

import { stopTimers } from '../support/timers';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/device/useDevice', () => ({ useDevice: () => ({ isInFront: () => true }) }));

const passSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1_000));

/** Returns the account once the hook has its first answer, with no call counted yet. */
async function open(useRecord, answer) {
  stopTimers();
  const account = { api: { get: jest.fn(async () => answer) }, queries: createQueryClient() };
  const wrapper = ({ children }) => (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
  renderHook(useRecord, { wrapper });
  await passSeconds(0);
  account.api.get.mockClear();
  return account;
}

const useInvoice = () => useOnlineRecord('/invoices/1', z.unknown());
const useWarning = () => useWatchedRecord('/warning', z.boolean(), { needsAttention: Boolean });

test.each([
  [0, 20],
  [250, 20],
  [5_000, 1],
])('an invoice of %i lines is read %i times in five minutes', async (lineCount, readCount) => {
  const { api } = await open(useInvoice, { lines: Array(lineCount).fill('line') });
  await passSeconds(301);

  expect(api.get).toHaveBeenCalledTimes(readCount);
});

test.each([
  { isWarning: false, minutes: 1, readCount: 0 },
  { isWarning: false, minutes: 60, readCount: 1 },
  { isWarning: true, minutes: 1, readCount: 1 },
])('a catch-up reads a watched record only if it warns or is old: %j', async (row) => {
  const { api, queries } = await open(useWarning, row.isWarning);
  await passSeconds(row.minutes * 60);
  await act(() => queries.invalidateQueries());

  expect(api.get).toHaveBeenCalledTimes(row.readCount);
});

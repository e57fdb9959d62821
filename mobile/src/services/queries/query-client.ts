import { QueryClient } from '@tanstack/react-query';

/** How often the screen in sight asks the server again. */
export const REFRESH_EVERY_MS = 15_000;

export function createQueryClient(): QueryClient {
  // A failure shows at once, with a way to retry, instead of pausing until the network returns.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options } });
}

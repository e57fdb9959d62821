import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { Bytes } from '@/device/device';
import { useAccount } from '@/services/session/useAccount';

/**
 * A receipt as a data URI. It is held only in the account's memory, which signing out empties.
 * A photo that is not saved yet brings its own bytes.
 */
export function useReceiptImage(url: string, bytes?: Bytes): UseQueryResult<string> {
  const { receipts } = useAccount();
  return useQuery({
    queryKey: ['receipt', url],
    queryFn: async () => {
      const jpeg = bytes ?? (await receipts.read(url));
      return `data:image/jpeg;base64,${z.util.uint8ArrayToBase64(jpeg)}`;
    },
    // The photo at an address never changes, so no sync needs to fetch it again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}

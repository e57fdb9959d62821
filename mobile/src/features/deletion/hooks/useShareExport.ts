import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';

/** Hands a zip of one person's or client's data to the share sheet. */
export function useShareExport(subjectUrl: string, name: string): () => Promise<void> {
  const { shareFile } = useDevice();
  const { api } = useAccount();
  return async () => {
    const file = await api.downloadArchive(`${subjectUrl}/export`);
    await shareFile({ ...file, name });
  };
}

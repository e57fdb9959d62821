import { useFirmBasics } from '@/services/session/useAccount';

/** Forms ask for LEDES codes and ids only in a firm that has a LEDES ID. */
export function useHasLedes(): boolean {
  return useFirmBasics().ledesFirmId !== null;
}

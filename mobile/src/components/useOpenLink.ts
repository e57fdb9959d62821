import { useDevice } from '@/device/useDevice';

import { showToast } from './feedback/show-toast';

/** Hands an address to another app, and says so if there is none for it. */
export function useOpenLink(): (url: string) => void {
  const { openLink } = useDevice();
  return (url) => {
    openLink(url).catch(() => showToast('No app on this phone can open that.', 'bad'));
  };
}

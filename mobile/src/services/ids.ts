import { v7 } from 'uuid';

import type { Device } from '@/device/device';

/** uuid would read a global `crypto`, which the phone's runtime does not have. */
export function newId(device: Device): string {
  return v7({ random: device.randomBytes(16) });
}

import { useState } from 'react';

import { useDevice } from '@/device/useDevice';

import { newId } from './ids';

/** One id for as long as a form is open, so that saving twice makes one record. */
export function useNewId(): string {
  const device = useDevice();
  const [id] = useState(() => newId(device));
  return id;
}

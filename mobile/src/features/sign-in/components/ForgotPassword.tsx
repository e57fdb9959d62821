import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { TextButton } from '@/components/TextButton';
import { useDevice } from '@/device/useDevice';

export function ForgotPassword(): ReactNode {
  const { apiUrl, openBrowserSheet } = useDevice();
  const open = (): Promise<unknown> =>
    openBrowserSheet(new URL('/forgot-password', apiUrl).href, 'feenote://');
  return (
    <Column align="center">
      <TextButton label="Forgot password" onPress={open} />
    </Column>
  );
}

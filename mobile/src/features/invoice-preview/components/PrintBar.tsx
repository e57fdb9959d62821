import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { useDevice } from '@/device/useDevice';
import { messageOf } from '@/services/api/errors';
import { useAccount } from '@/services/session/useAccount';

import { downloadPdf, type Previewed } from '../queries';

/** Prints the PDF itself, so that the paper has its pages, headers and numbers. */
export function PrintBar({ previewed }: { previewed: Previewed }): ReactNode {
  const { printPdf } = useDevice();
  const { api } = useAccount();
  const [failure, setFailure] = useState<string | null>(null);

  async function print(): Promise<void> {
    setFailure(null);
    try {
      await printPdf(await downloadPdf(api, previewed));
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return (
    <BottomBar>
      {failure !== null && <Notice tone="bad" message={failure} />}
      <Button label="Print" icon="print-outline" onPress={print} />
    </BottomBar>
  );
}

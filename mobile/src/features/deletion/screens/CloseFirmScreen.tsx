import { deletionOutlookSchema, exportLinkSchema } from '@feenote/domain/api/deletion';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useOpenLink } from '@/components/useOpenLink';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useAccount } from '@/services/session/useAccount';

import { AlsoHeldNotice } from '../components/AlsoHeldNotice';
import { DownloadRow } from '../components/DownloadRow';
import { FirmClosingForm } from '../components/FirmClosingForm';
import { FirmFate } from '../components/FirmFate';
import { UnsentWarning } from '../components/UnsentWarning';

export function CloseFirmScreen(): ReactNode {
  const { api } = useAccount();
  const openLink = useOpenLink();
  const query = useOnlineRecord('/firm/deletion', deletionOutlookSchema);

  // The browser fetches it, because a whole firm may not fit in the app's memory.
  async function download(): Promise<void> {
    const { url } = await api.post('/firm/export-link', exportLinkSchema);
    openLink(url);
  }

  return (
    <Screen>
      <Header title="Close the firm" />
      <Loaded query={query}>
        {(outlook) => (
          <FirmClosingForm key={outlook.request?.id} outlook={outlook}>
            <UnsentWarning />
            <FirmFate counts={outlook.counts} />
            <AlsoHeldNotice services={outlook.alsoHeldBy} />
            <DownloadRow
              title="Export everything first"
              subtitle="All records and receipts. The law may require you to keep them."
              download={download}
            />
          </FirmClosingForm>
        )}
      </Loaded>
    </Screen>
  );
}

import type { OwnOutlook } from '@feenote/domain/api/deletion';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { AlsoHeldNotice } from '../components/AlsoHeldNotice';
import { DownloadRow } from '../components/DownloadRow';
import { FirmClosingNotice } from '../components/FirmClosingNotice';
import { LastAdmin } from '../components/LastAdmin';
import { OwnDeletionForm } from '../components/OwnDeletionForm';
import { OwnFate } from '../components/OwnFate';
import { UnsentWarning } from '../components/UnsentWarning';
import { useShareExport } from '../hooks/useShareExport';
import { useOwnOutlook } from '../queries';

export function DeleteMyDataScreen(): ReactNode {
  const query = useOwnOutlook();
  return (
    <FormScreen title="Delete my data">
      <Loaded query={query}>{(outlook) => <OwnDeletion outlook={outlook} />}</Loaded>
    </FormScreen>
  );
}

function OwnDeletion({ outlook }: { outlook: OwnOutlook }): ReactNode {
  const download = useShareExport('/me', 'my-feenote-data.zip');
  const consequences = (
    <>
      <FirmClosingNotice />
      <UnsentWarning />
      <OwnFate counts={outlook.counts} />
      <AlsoHeldNotice services={outlook.alsoHeldBy} />
      <DownloadRow title="Download my data first" download={download} />
    </>
  );

  if (outlook.isLastAdmin && !outlook.request) return <LastAdmin>{consequences}</LastAdmin>;
  return (
    // A new request starts the page afresh: at the top, and without the typed password.
    <OwnDeletionForm key={outlook.request?.id} outlook={outlook}>
      {consequences}
    </OwnDeletionForm>
  );
}

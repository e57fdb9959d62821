import type { ClientOutlook } from '@feenote/domain/api/deletion';
import type { VNode } from 'preact';

import { Form } from './Form.tsx';
import { PortalPage } from './PortalPage.tsx';
import { clientFates, HOW_FIRMS_ANSWER } from '../../pages/deletion-fates.ts';
import { DownloadLink } from '../../pages/DownloadLink.tsx';
import { Fates } from '../../pages/Fates.tsx';
import { dataPath } from '../paths.ts';
import type { Visit } from '../visit.ts';

export function DeletionPage({ visit, outlook }: { visit: Visit; outlook: ClientOutlook }): VNode {
  const path = dataPath(visit.client.id);
  return (
    <PortalPage visit={visit} title="Your data">
      <div>
        <h2>Ask the firm to delete your data</h2>
        <p class="detail">{HOW_FIRMS_ANSWER}</p>
      </div>
      <Fates {...clientFates(outlook)} />
      <DownloadLink href={`${path}/export`} label="Download my data first" />
      <Form visit={visit} action={`${path}/deletion`}>
        <button class="button danger">Request deletion</button>
      </Form>
    </PortalPage>
  );
}

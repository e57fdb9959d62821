import type { ClientOutlook } from '@feenote/domain/api/deletion';
import type { VNode } from 'preact';

import { Form } from './Form.tsx';
import { PortalPage } from './PortalPage.tsx';
import { RequestNotice } from './RequestNotice.tsx';
import { clientFates } from '../../pages/deletion-fates.ts';
import { DownloadLink } from '../../pages/DownloadLink.tsx';
import { EarlierRequest } from '../../pages/EarlierRequest.tsx';
import { Fates } from '../../pages/Fates.tsx';
import { dataPath } from '../paths.ts';
import type { Visit } from '../visit.ts';

export function DataPage({ visit, outlook }: { visit: Visit; outlook: ClientOutlook }): VNode {
  const { request } = outlook;
  if (!request) {
    return (
      <PortalPage visit={visit} title="Your data">
        <EarlierRequest context={visit} subjectId={visit.client.id} />
        <DownloadCard visit={visit} />
        <DeletionCard visit={visit} />
      </PortalPage>
    );
  }
  return (
    <PortalPage visit={visit} title="Your data">
      <RequestNotice firmName={visit.firm.name} dueOn={visit.formats.day(request.dueOn)} />
      <Form visit={visit} action={`${dataPath(visit.client.id)}/withdrawal`}>
        <button class="button outlined">Withdraw my request</button>
      </Form>
      <DownloadCard visit={visit} />
      <Fates {...clientFates(outlook)} />
    </PortalPage>
  );
}

function DownloadCard({ visit }: { visit: Visit }): VNode {
  return (
    <section class="card stack">
      <div>
        <h2>Get a copy</h2>
        <p class="detail">
          Your contact details, invoices, payments and messages, in one zip file.
        </p>
      </div>
      <DownloadLink href={`${dataPath(visit.client.id)}/export`} label="Download my data" />
    </section>
  );
}

function DeletionCard({ visit }: { visit: Visit }): VNode {
  return (
    <section class="card stack">
      <div>
        <h2>Have it deleted</h2>
        <p class="detail">
          Ask {visit.firm.name} to erase your data. You first see what goes and what stays.
        </p>
      </div>
      <a class="button outlined" href={`${dataPath(visit.client.id)}/deletion`}>
        Ask for deletion
      </a>
    </section>
  );
}

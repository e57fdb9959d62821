import type { ClientOutlook } from '@feenote/domain/api/deletion';
import type { VNode } from 'preact';

import { Action } from './Action.tsx';
import { Frame } from './Frame.tsx';
import { clientFates, HOW_FIRMS_ANSWER } from '../../pages/deletion-fates.ts';
import { DownloadLink } from '../../pages/DownloadLink.tsx';
import { EarlierRequest } from '../../pages/EarlierRequest.tsx';
import { Fates } from '../../pages/Fates.tsx';
import { RequestNotice } from '../../portal/pages/RequestNotice.tsx';
import type { LinkedClient } from '../links.ts';
import { clientPath, type Step } from '../paths.ts';

interface Props {
  context: LinkedClient;
  outlook: ClientOutlook;
}

export function ClientPage({ context, outlook }: Props): VNode {
  const { firm, client, formats, token, others } = context;
  const { request } = outlook;
  const pathOf = (step: Step): string => clientPath(step, token, client.id);
  const reader = { firmName: firm.name, name: client.name };
  return (
    <Frame title="Delete your data" lead={HOW_FIRMS_ANSWER} reader={reader}>
      <EarlierRequest context={context} subjectId={client.id} />
      {request && <RequestNotice firmName={firm.name} dueOn={formats.day(request.dueOn)} />}
      {request && <Action path={pathOf('cancel')} label="Withdraw my request" look="outlined" />}
      <Fates {...clientFates(outlook)} />
      {client.portalEnabled ? (
        <DownloadLink href={pathOf('export')} label="Download my data first" />
      ) : (
        <p class="lead">For a copy of your data, ask the firm.</p>
      )}
      {!request && <Action path={pathOf('confirm')} label="Request deletion" look="danger" />}
      {others.length > 0 && <OtherClients context={context} />}
    </Frame>
  );
}

function OtherClients({ context }: { context: LinkedClient }): VNode {
  return (
    <section class="group">
      <h2>Also at your e-mail address</h2>
      <div class="stack">
        {context.others.map(({ id, name }) => (
          <a key={id} class="button outlined" href={clientPath('confirm', context.token, id)}>
            {name}
          </a>
        ))}
      </div>
    </section>
  );
}

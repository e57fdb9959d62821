import type { VNode } from 'preact';

import { Page } from '../../pages/Page.tsx';

interface Props {
  firmName: string;
  clientName: string;
  token: string;
}

export function InvitePage({ firmName, clientName, token }: Props): VNode {
  return (
    <Page title="Your client portal" owner={firmName} caption="Client portal">
      <form class="card stack" method="post">
        <h1>Welcome, {clientName}</h1>
        <p class="quiet">
          See and pay your invoices, and write to the firm in private. You need no password.
        </p>
        <button class="button">Open your portal</button>
      </form>
      <a class="button bare" href={`feenote://portal/invite/${token}`}>
        Open in the Feenote app
      </a>
    </Page>
  );
}

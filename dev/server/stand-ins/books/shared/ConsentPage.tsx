import type { VNode } from 'preact';

import { Page } from '../../../../../server/src/pages/Page.tsx';

export function ConsentPage({ providerName }: { providerName: string }): VNode {
  return (
    <Page
      title="Connect"
      owner={`${providerName} stand-in`}
      caption="No real books are opened here"
    >
      <link rel="stylesheet" href="/dev/page.css" />
      <form class="card stack" method="post">
        <div>
          <h1>Connect Feenote?</h1>
          <p class="quiet">It will read and write your customers, invoices and payments.</p>
        </div>
        <button class="button" name="answer" value="allow">
          Allow
        </button>
        <button class="button plain" name="answer" value="deny">
          Deny
        </button>
      </form>
    </Page>
  );
}

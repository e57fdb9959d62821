import type { VNode } from 'preact';

import { Page } from '../../pages/Page.tsx';

export function LinkSentPage({ firmName }: { firmName: string }): VNode {
  return (
    <Page title="Check your e-mail" owner={firmName} caption="Client portal">
      <section class="card stack">
        <h1>Check your e-mail</h1>
        <p class="quiet">
          A new link is on its way. If it has not come in a few minutes, look in your spam folder,
          or ask the firm which address it has for you.
        </p>
      </section>
    </Page>
  );
}

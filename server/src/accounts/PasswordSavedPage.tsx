import type { VNode } from 'preact';

import { Page } from '../pages/Page.tsx';

export function PasswordSavedPage({ firmName, email }: { firmName: string; email: string }): VNode {
  return (
    <Page title="Your password is set" owner={firmName} caption="Feenote">
      <section class="card stack">
        <h1>Your password is set</h1>
        <p class="quiet">Open Feenote on your phone and sign in as {email}.</p>
        <a class="button" href="feenote://">
          Open Feenote
        </a>
      </section>
    </Page>
  );
}

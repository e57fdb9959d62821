import type { VNode } from 'preact';

import { RESET_MINUTES } from './mail-reset-link.ts';
import { Page } from '../pages/Page.tsx';

export function ResetSentPage(): VNode {
  return (
    <Page title="Check your e-mail">
      <section class="card stack">
        <h1>Check your e-mail</h1>
        <p class="quiet">
          If that address has an account, a link is on its way. It works for {RESET_MINUTES}{' '}
          minutes.
        </p>
        <p class="quiet">
          If nothing comes, look in your spam folder, or ask your firm’s admin which address they
          have for you.
        </p>
        <a class="button outlined" href="feenote://">
          Back to Feenote
        </a>
      </section>
    </Page>
  );
}

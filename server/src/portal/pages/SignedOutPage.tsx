import type { VNode } from 'preact';

import { UnsentText } from './UnsentText.tsx';
import { Page } from '../../pages/Page.tsx';
import { freshLinkPath } from '../paths.ts';

const TITLES = {
  oldLink: 'This link has expired or was already used',
  signedOut: 'You are signed out',
};

interface Props {
  firmName: string;
  clientId: string;
  reason: keyof typeof TITLES;
  /** A message that was being written when the session ended. */
  unsentText?: string;
}

/** Anyone can reach this page, so it names neither the client nor their address. */
export function SignedOutPage({ firmName, clientId, reason, unsentText }: Props): VNode {
  return (
    <Page title={TITLES[reason]} owner={firmName} caption="Client portal">
      <form class="card stack" method="post" action={freshLinkPath(clientId)}>
        <h1>{TITLES[reason]}</h1>
        <p class="quiet">
          You sign in by a link, which goes to the e-mail address that the firm has for you.
        </p>
        <button class="button">Send me a new link</button>
      </form>
      {unsentText && <UnsentText text={unsentText} />}
    </Page>
  );
}

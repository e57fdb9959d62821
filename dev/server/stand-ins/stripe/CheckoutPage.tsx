import { createFormats } from '@feenote/domain/formats';
import { fromStripeAmount } from '@feenote/server/online-payments/stripe/amounts';
import type { VNode } from 'preact';

import type { Session } from './state.ts';
import { Page } from '../../../../server/src/pages/Page.tsx';

const ENDINGS = {
  complete: 'This payment has already been made.',
  expired: 'This payment page has expired.',
};

export function CheckoutPage({ session }: { session: Session }): VNode {
  return (
    <Page title="Checkout" owner="Stripe stand-in" caption="No card is charged here">
      <link rel="stylesheet" href="/dev/page.css" />
      <div class="card stack">
        <div>
          <p class="quiet">{session.productName}</p>
          <h1>{priceOf(session)}</h1>
        </div>
        {session.status === 'open' ? (
          <CardForm wasDeclined={session.payment_intent !== null} />
        ) : (
          <p>{ENDINGS[session.status]}</p>
        )}
      </div>
      {session.cancel_url && (
        <a class="button plain" href={session.cancel_url}>
          Back
        </a>
      )}
    </Page>
  );
}

export function priceOf(session: Session): string {
  const currency = session.currency.toUpperCase();
  return createFormats('en-US', currency).money(fromStripeAmount(session.amount_total, currency));
}

function CardForm({ wasDeclined }: { wasDeclined: boolean }): VNode {
  return (
    <form class="stack" method="post">
      {wasDeclined && (
        <p class="bad" role="alert">
          Your card was declined.
        </p>
      )}
      <button class="button" name="outcome" value="pay">
        Pay
      </button>
      <button class="button plain" name="outcome" value="decline">
        Decline
      </button>
    </form>
  );
}

import type { VNode } from 'preact';

import { ChoiceForm } from './ChoiceForm.tsx';
import type { PaymentAction } from './stripe-form-routes.ts';
import { amountLeft, findDispute } from '../stand-ins/stripe/charges.ts';
import { priceOf } from '../stand-ins/stripe/CheckoutPage.tsx';
import type { StripeStandIn } from '../stand-ins/stripe/stand-in.ts';
import type { Session } from '../stand-ins/stripe/state.ts';
import type { DeliveryMode } from '../stand-ins/stripe/webhooks.ts';

const PAYMENTS_SHOWN = 10;

const MODE_NAMES: Record<DeliveryMode, string> = {
  deliver: 'Deliver',
  drop: 'Drop',
  repeat: 'Repeat',
  delay: 'Delay',
  reorder: 'Reorder',
};

const ACTION_NAMES: Record<PaymentAction, string> = {
  refund: 'Refund',
  needs_response: 'Dispute',
  won: 'Win',
  lost: 'Lose',
};

export function StripeForms({ stripe }: { stripe: StripeStandIn }): VNode {
  const paid = stripe.state.sessions.filter((session) => session.payment_status === 'paid');
  return (
    <>
      <ChoiceForm
        title="Webhooks"
        action="/dev/forms/stripe/webhooks"
        name="mode"
        labels={MODE_NAMES}
        current={stripe.webhooks.mode()}
      >
        Delay and Reorder hold them until you choose Deliver.
      </ChoiceForm>
      {paid.slice(0, PAYMENTS_SHOWN).map((session) => (
        <PaymentForm key={session.id} stripe={stripe} session={session} />
      ))}
    </>
  );
}

function PaymentForm({ stripe, session }: { stripe: StripeStandIn; session: Session }): VNode {
  const intentId = session.payment_intent?.id ?? '';
  const { label, actions } = standingOf(stripe, intentId);
  return (
    <form class="control wide" method="post" action={`/dev/forms/stripe/payments/${intentId}`}>
      <div>
        <strong>{session.productName}</strong>
        <p class="quiet">{`${priceOf(session)} · ${label}`}</p>
      </div>
      <div class="choices">
        {actions.map((action) => (
          <button key={action} class="button plain" name="action" value={action}>
            {ACTION_NAMES[action]}
          </button>
        ))}
      </div>
    </form>
  );
}

function standingOf(
  stripe: StripeStandIn,
  intentId: string,
): { label: string; actions: PaymentAction[] } {
  const dispute = findDispute(stripe, intentId)?.status;
  if (dispute === 'needs_response') return { label: 'Disputed', actions: ['won', 'lost'] };
  if (dispute === 'lost') return { label: 'Dispute lost', actions: ['won'] };
  if (amountLeft(stripe, intentId) === 0) return { label: 'Refunded', actions: [] };
  return { label: 'Paid', actions: ['refund', 'needs_response'] };
}

import { inTurn } from '../jobs/in-turn.ts';

/**
 * Keeps other work on an invoice from coming between the steps in which its lines are coded or read.
 * It is not the invoice's own turn, which can wait on Stripe.
 */
export function inLinesTurn<Result>(
  invoiceId: string,
  work: () => Promise<Result> | Result,
): Promise<Result> {
  return inTurn(`lines of ${invoiceId}`, async () => work());
}

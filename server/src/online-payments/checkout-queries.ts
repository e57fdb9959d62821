import type { FirmContext } from '../context.ts';
import type { CheckoutStatus } from './stripe/outcomes.ts';
import type { EventSubject } from './stripe/replies.ts';
import { retryAt } from '../jobs/back-off.ts';

export interface Checkout {
  sessionId: string;
  invoiceId: string;
  accountId: string;
  amount: number;
  status: CheckoutStatus;
  paymentIntentId: string | null;
  expiresAt: string;
}

export const SELECT_CHECKOUTS = `
  SELECT sessionId, invoiceId, accountId, amount, status, paymentIntentId, expiresAt
  FROM checkouts`;

/** The checkouts of any other account wait until that one is connected again. */
export const OF_CONNECTED_ACCOUNT = `firmId = :firmId AND accountId =
  (SELECT accountId FROM integrations WHERE firmId = :firmId AND kind = 'payments')`;

const SELECT_UNDER_WAY = `${SELECT_CHECKOUTS}
  WHERE ${OF_CONNECTED_ACCOUNT} AND status IN ('open', 'processing')`;

export function getCheckout({ database, firmId }: FirmContext, sessionId: string): Checkout {
  const sql = `${SELECT_CHECKOUTS} WHERE firmId = :firmId AND sessionId = :sessionId`;
  return database.one<Checkout>(sql, { firmId, sessionId });
}

/** The checkout behind a session, a refund or a dispute, unless that is none of Feenote's. */
export function findCheckoutOf(
  { database, firmId }: FirmContext,
  { id, payment_intent }: EventSubject,
): Checkout | undefined {
  return database.get<Checkout>(
    `${SELECT_CHECKOUTS} WHERE ${OF_CONNECTED_ACCOUNT} AND sessionId = :id
     UNION ALL
     ${SELECT_CHECKOUTS} WHERE ${OF_CONNECTED_ACCOUNT} AND paymentIntentId = :payment_intent`,
    { firmId, id, payment_intent },
  );
}

export function findCheckoutUnderWay(
  { database, firmId }: FirmContext,
  invoiceId: string,
): Checkout | undefined {
  const sql = `${SELECT_UNDER_WAY} AND invoiceId = :invoiceId`;
  return database.get<Checkout>(sql, { firmId, invoiceId });
}

export function listCheckoutsUnderWay({ database, firmId }: FirmContext): Checkout[] {
  return database.all<Checkout>(SELECT_UNDER_WAY, { firmId });
}

export function hasPaidCheckouts({ database, firmId }: FirmContext): boolean {
  const sql = `SELECT 1 FROM checkouts WHERE ${OF_CONNECTED_ACCOUNT} AND status = 'paid'`;
  return database.exists(sql, { firmId });
}

export function insertCheckout(
  { database, clock, firmId }: FirmContext,
  checkout: Omit<Checkout, 'status' | 'paymentIntentId'>,
): void {
  database.run(
    `INSERT INTO checkouts (sessionId, firmId, invoiceId, accountId, amount, expiresAt, checkAt)
     VALUES (:sessionId, :firmId, :invoiceId, :accountId, :amount, :expiresAt, :checkAt)`,
    { ...checkout, firmId, checkAt: retryAt(clock(), 0) },
  );
}

export function updateCheckout({ database, firmId }: FirmContext, checkout: Checkout): void {
  database.run(
    `UPDATE checkouts SET status = :status, paymentIntentId = :paymentIntentId
     WHERE firmId = :firmId AND sessionId = :sessionId`,
    { ...checkout, firmId },
  );
}

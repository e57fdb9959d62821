import type { BooksProblem } from '@feenote/domain/api/accounting';

interface Rules extends Pick<BooksProblem, 'kind' | 'remedies'> {
  /** Goes before the invoice's number, or the client's name. */
  heading: string;
  /** Whether the invoice's unsent payments wait until it is mended. */
  holdsPayments: boolean;
}

const OF_CLIENT = { kind: 'failed', heading: 'Client', holdsPayments: false } as const;
const OF_INVOICE = { kind: 'failed', heading: 'Invoice', holdsPayments: true } as const;
const OF_PAYMENT = { kind: 'failed', heading: 'Payment on invoice', holdsPayments: false } as const;

function forBookkeeper(heading: string): Rules {
  return { kind: 'bookkeeper', heading, holdsPayments: false, remedies: ['done'] };
}

const CAUSES = {
  clientRefused: { ...OF_CLIENT, remedies: ['retry'] },
  clientInDoubt: { ...OF_CLIENT, remedies: ['same', 'different'] },

  customerGone: { ...OF_CLIENT, remedies: ['retry', 'sendAgain'] },
  invoiceRefused: { ...OF_INVOICE, remedies: ['retry'] },
  invoiceInDoubt: { ...OF_INVOICE, remedies: ['retry', 'same'] },
  mayBeLost: { ...OF_INVOICE, remedies: ['same', 'different'] },
  mayReplaceLost: { ...OF_INVOICE, remedies: ['retry', 'different'] },
  invoiceDeleted: { ...OF_INVOICE, remedies: ['sendAgain', 'done'] },
  invoiceVoided: { ...OF_INVOICE, remedies: ['done'] },
  totalDiffers: { ...OF_INVOICE, remedies: ['retry'] },
  voidBlocked: { ...OF_INVOICE, holdsPayments: false, remedies: ['retry', 'done'] },

  paymentRefused: { ...OF_PAYMENT, holdsPayments: true, remedies: ['retry'] },
  paymentInDoubt: { ...OF_PAYMENT, holdsPayments: true, remedies: ['same', 'different'] },
  paymentDeleted: { ...OF_PAYMENT, remedies: ['sendAgain', 'done'] },
  paymentDiffers: { ...OF_PAYMENT, remedies: ['retry', 'done'] },

  refund: forBookkeeper('Refund on invoice'),
  dispute: forBookkeeper('Chargeback on invoice'),
  moneyReturned: forBookkeeper('Money returned on invoice'),
  excess: forBookkeeper('Excess on invoice'),
  credit: forBookkeeper('Credit on invoice'),
  taxDiffers: forBookkeeper('Tax on invoice'),
} satisfies Record<string, Rules>;

export type Cause = keyof typeof CAUSES;

/** A problem as the sync finds it. It is listed for as long as each look finds it again. */
export interface Finding {
  cause: Cause;
  /** Tells a record's findings of one cause apart. An admin's answer holds for this subject only. */
  subject: string;
  reason: string;
  /** Stands in for a reason that quotes contact details, once the client's are erased. */
  reasonOnceErased?: string;
  amount?: number;
}

export function rulesOf({ cause }: { cause: Cause }): Rules {
  return CAUSES[cause];
}

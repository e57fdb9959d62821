import { z } from 'zod';

import { BooksError } from '../books-error.ts';

type Sorting = ConstructorParameters<typeof BooksError>;

const STALE = 5010;

const NO_ACCESS: Sorting = ['reconnect', 'QuickBooks no longer lets Feenote in. Reconnect it.'];
const CLOSED: Sorting = [
  'person',
  'The books are closed for this date in QuickBooks. Have the period reopened, then retry.',
];
const INACTIVE: Sorting = [
  'person',
  'Its customer, account or invoice is inactive or deleted in QuickBooks. Restore that, or save the set-up again, then retry.',
  { isInactive: true },
];

const SORTINGS: Record<number, Sorting> = {
  100: NO_ACCESS,
  120: NO_ACCESS,
  600: ['later', 'QuickBooks is still working on an earlier attempt.'],
  610: INACTIVE,
  2500: INACTIVE,
  3001: ['later', 'QuickBooks asked Feenote to slow down.', { retryAfterSeconds: 60 }],
  3100: NO_ACCESS,
  3200: NO_ACCESS,
  [STALE]: ['later', 'Someone is changing this record in QuickBooks.'],
  6140: [
    'person',
    'Another transaction in QuickBooks has this number. Renumber that one, then retry.',
    { isTaken: true },
  ],
  6190: ['later', 'The QuickBooks subscription has lapsed. Syncing resumes once it is renewed.'],
  6200: CLOSED,
  6210: CLOSED,
  6240: [
    'person',
    'A customer, vendor or employee in QuickBooks has this name. Rename one of them, then retry.',
    { isTaken: true },
  ],
  6540: [
    'person',
    'This payment is part of a bank deposit in QuickBooks. Take it out of the deposit, then retry.',
  ],
  10000: ['later', 'QuickBooks had a problem of its own.'],
};

const errorSchema = z.object({
  code: z.coerce.number(),
  Message: z.string().nullish(),
  Detail: z.string().nullish(),
});
const errorsSchema = z.tuple([errorSchema], z.unknown());

// Intuit's gateway writes its faults in lower case.
const faultSchema = z.union([
  z.object({ Fault: z.object({ Error: errorsSchema }) }).transform(({ Fault }) => Fault.Error[0]),
  z.object({ fault: z.object({ error: errorsSchema }) }).transform(({ fault }) => fault.error[0]),
]);

class QuickBooksFault extends BooksError {
  readonly code: number;

  constructor({ code, Message, Detail }: z.infer<typeof errorSchema>) {
    const reason = Detail ?? Message ?? `error ${code}`;
    super(...(SORTINGS[code] ?? ['person', `QuickBooks refused it: ${reason}`]));
    this.code = code;
  }
}

/** A fault can come with any status, and inside a part of a reply. */
function faultIn(reply: unknown): BooksError | undefined {
  const fault = faultSchema.safeParse(reply).data;
  return fault && new QuickBooksFault(fault);
}

export function checkReply<Reply>(schema: z.ZodType<Reply>, reply: unknown): Reply | BooksError {
  return faultIn(reply) ?? schema.safeParse(reply).data ?? unreadable();
}

export function readReply<Reply>(schema: z.ZodType<Reply>, reply: unknown): Reply {
  const checked = checkReply(schema, reply);
  if (checked instanceof BooksError) throw checked;
  return checked;
}

/** The work may have been done, so the sync must look before it sends again. */
export function unreadable(): BooksError {
  return new BooksError('later', 'QuickBooks sent an answer that Feenote could not read.');
}

/** Runs a read and its write once more if the record changed between the two. */
export async function retryIfStale(readAndWrite: () => Promise<void>): Promise<void> {
  try {
    await readAndWrite();
  } catch (error) {
    if (!(error instanceof QuickBooksFault && error.code === STALE)) throw error;
    await readAndWrite();
  }
}

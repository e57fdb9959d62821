interface Details {
  /** With `later`, where the provider named a wait. */
  retryAfterSeconds?: number;
  /** With `person`, where a customer's name or an invoice's number is taken in the books. */
  isTaken?: boolean;
  /** With `person`, where the cause may be a customer that was archived or merged. */
  isInactive?: boolean;
}

/** A failure, sorted by what it needs. Its message tells an admin the cause and the way out. */
export class BooksError extends Error {
  constructor(
    readonly needs: 'later' | 'reconnect' | 'person',
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

/** For a `catch`: hands a failure with the books back as a value, and throws anything else. */
export function keepBooksError(error: unknown): BooksError {
  if (error instanceof BooksError) return error;
  throw error;
}

/** Like `keepBooksError`, but only for what the books refused. Any other failure ends the batch. */
export function keepRefusal(error: unknown): BooksError {
  const failure = keepBooksError(error);
  if (failure.needs !== 'person') throw failure;
  return failure;
}

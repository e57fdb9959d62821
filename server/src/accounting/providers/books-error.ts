interface Details {
  /** With `later`, where the provider named a wait. */
  retryAfterSeconds?: number;
  /** With `person`, where a customer's name or an invoice's number is taken in the books. */
  isTaken?: boolean;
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

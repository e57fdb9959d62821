import type { ErrorBody } from '@feenote/domain/api/errors';

/** Feenote's own server answered, and said no. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

/** No answer came from Feenote's server: no signal, a time-out, or a hotel's Wi-Fi page. */
export class UnreachableError extends Error {
  constructor(readonly timedOut = false) {
    super(
      timedOut
        ? 'The server took too long to answer. Try again.'
        : 'Online only. Connect and try again.',
    );
  }
}

export function messageOf(error: unknown): string {
  if (error instanceof ApiError || error instanceof UnreachableError) return error.message;
  return 'Something went wrong on this phone. Try again.';
}

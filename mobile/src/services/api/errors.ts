import { ACCOUNT_ERASED } from '@feenote/domain/api/deletion';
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

const UNREACHABLE_MESSAGES = {
  noSignal: 'Online only. Connect and try again.',
  timeout: 'The server took too long to answer. Try again.',
  outage: 'The server is not answering. Try again shortly.',
};

/** No usable answer came: no signal, a time-out, a server's fault, or a hotel's Wi-Fi page. */
export class UnreachableError extends Error {
  constructor(readonly reason: keyof typeof UNREACHABLE_MESSAGES) {
    super(UNREACHABLE_MESSAGES[reason]);
  }
}

export function isUnreachable(error: unknown, reason: UnreachableError['reason']): boolean {
  return error instanceof UnreachableError && error.reason === reason;
}

export function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

export function isAccountErased(error: unknown): boolean {
  return isUnauthorized(error) && error.body.code === ACCOUNT_ERASED;
}

export function messageOf(error: unknown): string {
  if (error instanceof ApiError || error instanceof UnreachableError) return error.message;
  return 'Something went wrong on this phone. Try again.';
}

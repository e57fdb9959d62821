import type { ErrorBody } from '@feenote/domain/api/errors';

/** A request that is turned down, with a message that is fit to show a person. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function malformed(message: string, fields?: ErrorBody['fields']): Refusal {
  return new Refusal(400, 'malformed', message, fields);
}

export function notSignedIn(): Refusal {
  return new Refusal(401, 'not_signed_in', 'Your session has ended. Sign in again.');
}

export function notAllowed(message: string): Refusal {
  return new Refusal(403, 'not_allowed', message);
}

export function notFound(noun: string): Refusal {
  return new Refusal(404, 'not_found', `That ${noun} was not found. It may have been deleted.`);
}

export function wrongState(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, 'too_large', message);
}

export function tooOften(code: string, message: string): Refusal {
  return new Refusal(429, code, message);
}

/** A value breaks a business rule. A form shows the message under that field. */
export function brokenRule(field: string, message: string): Refusal {
  return new Refusal(422, 'broken_rule', message, { [field]: message });
}

import get from 'es-toolkit/compat/get';
import type { z } from 'zod';

const MESSAGES = {
  500: 'Unsupported Operation',
  610: 'Object Not Found',
  2010: 'Request has invalid or unsupported property',
  2020: 'Required param missing, need to supply the required value for the API',
  2040: 'Invalid String. The String may contain unsupported or illegal chars',
  2050: 'String length is either shorter or longer than supported by specification',
  2500: 'Invalid Reference Id',
  3001: 'ThrottleExceeded',
  4000: 'Error parsing query',
  4001: 'Invalid query',
  5010: 'Stale Object Error',
  6000: 'A business validation error has occurred while processing your request',
  6070: 'Amount is not equal to UnitPrice * Qty',
  6100: 'Invalid Line TaxCode in the request',
  6140: 'Duplicate Document Number Error',
  6190: 'Invalid Company Status',
  6210: 'Account Period Closed',
  6240: 'Duplicate Name Exists Error',
  6540: 'Deposited Transaction cannot be changed',
  10000: 'An application error has occurred while processing your request',
};

export class Fault extends Error {
  readonly body: object;

  constructor(code: keyof typeof MESSAGES, Detail: string) {
    super(Detail);
    const error = { Message: MESSAGES[code], Detail, code: String(code), element: '' };
    const type = code === 10000 ? 'SystemFault' : 'ValidationFault';
    this.body = { Fault: { Error: [error], type } };
  }
}

/** The result of the work, or the fault that it ended in. */
export function attempt(work: () => object): { status: number; body: object } {
  try {
    return { status: 200, body: work() };
  } catch (error) {
    if (error instanceof Fault) return { status: 400, body: error.body };
    throw error;
  }
}

/** Refuses the first unknown, missing or invalid field in QuickBooks' terms. */
export function readFields<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const { code, path = [], message } = result.error.issues[0] ?? {};
  const detail = `${path.join('.')}: ${message}`;
  if (path.length > 0 && get(given, path) === undefined) throw new Fault(2020, detail);
  throw new Fault(code === 'too_big' || code === 'too_small' ? 2050 : 2010, detail);
}

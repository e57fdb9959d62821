import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import { type Answer, answerOf } from './errors.ts';

const KEPT_FOR = 6 * millisecondsInMinute;
const LONGEST_KEY = 128;

type Replayer = (request: FastifyRequest, work: () => Answer) => Answer;

/** Answers a repeated key with its first answer, even a failure. Keys are per app, not per tenant. */
export function createReplayer(now: () => Date): Replayer {
  const firsts = new Map<string, { fingerprint: string; answer: Answer; at: number }>();
  return ({ method, url, body, headers }, work) => {
    const key = headers['idempotency-key'];
    if (typeof key !== 'string' || method === 'GET') return work();
    if (key.length > LONGEST_KEY) return refusal('Idempotency Key is too long.');

    const fingerprint = JSON.stringify([method, url, body]);
    const at = now().getTime();
    const first = firsts.get(key);
    if (first && at - first.at < KEPT_FOR) {
      return first.fingerprint === fingerprint
        ? first.answer
        : refusal(`Idempotency Key: ${key} is used with a different request.`);
    }
    const answer = answerOf(work);
    firsts.set(key, { fingerprint, answer, at });
    return answer;
  };
}

function refusal(Message: string): Answer {
  return { status: 400, body: { Message } };
}

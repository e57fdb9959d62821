import type { preValidationHookHandler } from 'fastify';

import { Refusal } from './refusal.ts';
import type { Parts } from '../context.ts';

const READING_METHODS = ['GET', 'HEAD', 'OPTIONS'];

export function refuseChangesDuringScrub({ database }: Parts): preValidationHookHandler {
  return (request, _reply, done) => {
    if (database.isScrubbing() && !READING_METHODS.includes(request.method)) throw inMaintenance();
    done();
  };
}

/** Opening a page can write too, such as to mark messages read or to record a card payment. */
export function refusePagesDuringScrub({ database }: Parts): preValidationHookHandler {
  return (_request, _reply, done) => {
    if (database.isScrubbing()) throw inMaintenance();
    done();
  };
}

function inMaintenance(): Refusal {
  const message = 'The server is busy with maintenance. Try again in a minute.';
  return new Refusal(503, 'maintenance', message);
}

import type { onRouteHookHandler, preValidationHookHandler } from 'fastify';

import { Refusal } from './refusal.ts';
import type { Parts } from '../context.ts';

const READING_METHODS = ['GET', 'HEAD', 'OPTIONS'];

export function refuseChangesDuringScrub(parts: Parts): preValidationHookHandler {
  return (request, _reply, done) => {
    if (!READING_METHODS.includes(request.method)) checkIsNotScrubbing(parts);
    done();
  };
}

/** Opening a page can write too, such as to mark messages read or to record a card payment. */
export function refusePagesDuringScrub(parts: Parts): preValidationHookHandler {
  return (_request, _reply, done) => {
    checkIsNotScrubbing(parts);
    done();
  };
}

/** It follows the handler and not the reply, since work goes on after its caller has hung up. */
export function delayScrubForHandlers(parts: Parts): onRouteHookHandler {
  return (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const answer = handler.call(this, request, reply);
      if (answer instanceof Promise) parts.database.delayScrubFor(answer);
      return answer;
    };
  };
}

export function checkIsNotScrubbing({ database }: Parts): void {
  if (!database.isScrubbing()) return;
  const message = 'The server is busy with maintenance. Try again in a minute.';
  throw new Refusal(503, 'maintenance', message);
}

import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

import type { Parts, UserContext } from '../context.ts';
import { getUser } from './queries.ts';
import { findSession } from './sessions.ts';
import { notAllowed, notSignedIn } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSignIn`. */
    caller: UserContext & { sessionId: string };
  }
}

/** Reads the account on every request, so that a change to it takes effect at once. */
export function requireSignIn(routes: Routes, parts: Parts): void {
  routes.decorateRequest('caller');
  routes.addHook('onRequest', (request, reply, done) => {
    // A phone's HTTP cache is outside its encrypted store, and outlives signing out.
    reply.header('cache-control', 'no-store');

    const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = accessToken && findSession(parts, accessToken);
    if (!session) throw notSignedIn();

    const context = { ...parts, firmId: session.firmId, sessionId: session.sessionId };
    request.caller = { ...context, user: getUser(context, session.userId) };
    done();
  });
}

export function adminOnly(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  if (request.caller.user.role !== 'admin') throw notAllowed('Only an admin can do this.');
  done();
}

import type { CookieSerializeOptions } from '@fastify/cookie';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Parts } from '../context.ts';
import { isSessionOf, SESSION_DAYS } from './sessions.ts';

interface SessionCookie {
  /** The token that the browser holds, if it still signs this client in. */
  read: (request: FastifyRequest) => string | null;
  set: (reply: FastifyReply, token: string) => void;
  clear: (reply: FastifyReply) => void;
}

/** Each client has a cookie of their own, so signing in as a second leaves the first signed in. */
export function sessionCookie(parts: Parts, clientId: string): SessionCookie {
  const secure = new URL(parts.publicUrl).protocol === 'https:';
  // The prefix stops a neighboring subdomain from setting it. Browsers take it over HTTPS alone.
  const name = `${secure ? '__Host-' : ''}portal-${clientId}`;
  // Lax, because clients arrive from other sites: their mail, and the checkout.
  const options: CookieSerializeOptions = { path: '/', httpOnly: true, sameSite: 'lax', secure };

  return {
    read(request) {
      const token = request.cookies[name];
      return token && isSessionOf(parts, clientId, token) ? token : null;
    },
    set(reply, token) {
      reply.setCookie(name, token, { ...options, maxAge: SESSION_DAYS * secondsInDay });
    },
    clear(reply) {
      reply.clearCookie(name, options);
    },
  };
}

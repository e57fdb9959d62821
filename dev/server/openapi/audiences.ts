import { adminOnly } from '@feenote/server/accounts/guards';
import type { FastifyInstance, RouteOptions } from 'fastify';

/** Who may call a route. The document groups its routes by this. */
export interface Audience {
  tag: { name: string; description: string };
  needsToken?: boolean;
  isBrowser?: boolean;
}

export const AUDIENCES = {
  open: { tag: { name: 'Open', description: 'These need no access token.' } },
  signedIn: {
    tag: { name: 'Signed in', description: 'These are for both admins and timekeepers.' },
    needsToken: true,
  },
  admin: {
    tag: { name: 'Admins only', description: 'A timekeeper gets a 403 `not_allowed`.' },
    needsToken: true,
  },
  browser: {
    tag: {
      name: 'Hosted pages',
      description: 'These are for a browser, and need no sign-in. A `token` comes from a link.',
    },
    isBrowser: true,
  },
  client: {
    tag: {
      name: 'Client portal',
      description:
        'These are for the browser of the client with this `clientId`. They need the cookie that ' +
        'an invitation sets and, in a form, the `formToken` of its page.',
    },
    isBrowser: true,
  },
} satisfies Record<string, Audience>;

/** Read from the guards that the route really has, so the document cannot disagree with them. */
export function audienceOf(route: RouteOptions, scope: FastifyInstance): Audience {
  if ([route.onRequest].flat().includes(adminOnly)) return AUDIENCES.admin;
  if (scope.hasRequestDecorator('caller')) return AUDIENCES.signedIn;
  if (scope.hasRequestDecorator('visit')) return AUDIENCES.client;
  if (scope.hasContentTypeParser('application/x-www-form-urlencoded')) return AUDIENCES.browser;
  return AUDIENCES.open;
}

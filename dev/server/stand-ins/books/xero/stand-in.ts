import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { apiRoutes } from './api-routes.ts';
import { companyOf } from './company.ts';
import { connectionRoutes, REVOKE_PATH } from './connection-routes.ts';
import { ApiError, sendAnswer, tooManyCalls } from './errors.ts';
import type { Organisation, State, World } from './state.ts';
import { keepState } from '../../kept-state.ts';
import type { ApiCall, BooksStandIn, Company, StandInOptions } from '../books-stand-in.ts';
import { consentPath, consentRoutes } from '../shared/consent-routes.tsx';
import { OAuth } from '../shared/oauth.ts';
import { serveBooks } from '../shared/serve-books.ts';
import { TEST_APP, tokenRoute } from '../shared/token-route.ts';

const TOKEN_PATH = '/connect/token';
const THROTTLE_SECONDS = 60;

const LIFETIMES = {
  code: 5 * secondsInMinute,
  access: 30 * secondsInMinute,
  refresh: 60 * secondsInDay,
  grace: 30 * secondsInMinute,
};

// `accounting.transactions` is not among them, since Xero refuses it to new apps.
const SCOPES = ['contacts', 'invoices', 'payments', 'settings']
  .flatMap((area) => [`accounting.${area}`, `accounting.${area}.read`])
  .concat('offline_access', 'openid', 'profile', 'email');

const SUBJECTS: [path: string, subject: ApiCall['subject']][] = [
  [TOKEN_PATH, 'token'],
  ['/api.xro/2.0/Contacts', 'customer'],
  ['/api.xro/2.0/Invoices', 'invoice'],
  ['/api.xro/2.0/Payments', 'payment'],
];

/** As much of Xero as Feenote calls, on a loopback port of its own. */
export function startXeroStandIn(options: StandInOptions): Promise<BooksStandIn> {
  const { publicUrl, now, dataFolder } = options;
  const kept = keepState<State>(dataFolder, 'xero', { organisations: [], grants: [], secrets: {} });
  const oauth = new OAuth(kept.state, { now, seconds: LIFETIMES });
  const world = { ...kept, now, oauth };

  return serveBooks({
    now,
    save: kept.save,
    appAt: (url) => ({
      ...TEST_APP,
      authorizeUrl: `${publicUrl}${consentPath('xero')}`,
      tokenUrl: `${url}${TOKEN_PATH}`,
      revokeUrl: `${url}${REVOKE_PATH}`,
      apiUrl: url,
    }),
    addCompany: (details) => addOrganisation(world, details),
    companies: () => kept.state.organisations.map((each) => companyOf(world, each)),
    subjectOf: ({ url }) => SUBJECTS.find(([path]) => url.startsWith(path))?.[1] ?? 'other',
    throttle: (reply) => void sendAnswer(reply, tooManyCalls('minute', THROTTLE_SECONDS).answer),
    fail: (reply) => void sendAnswer(reply, { status: 503, body: 'The Organisation is offline' }),
    routes: (api, consentedIds) => {
      api.setErrorHandler(answerError);
      consentRoutes(api, oauth, { provider: 'xero', publicUrl, scopes: SCOPES, consentedIds });
      tokenRoute(api, oauth, {
        path: TOKEN_PATH,
        extras: ({ grant: { scope }, refreshToken }) => ({
          scope,
          refresh_token: scope.includes('offline_access') ? refreshToken : undefined,
        }),
      });
      connectionRoutes(api, world);
      apiRoutes(api, world);
    },
  });
}

function addOrganisation(
  world: World,
  { name = 'Practice Books', currency = 'USD' } = {},
): Company {
  const organisation: Organisation = {
    id: crypto.randomUUID(),
    connectionId: crypto.randomUUID(),
    name,
    currency,
    lockDate: null,
    contacts: [],
    invoices: [],
    payments: [],
  };
  world.state.organisations.push(organisation);
  world.save();
  return companyOf(world, organisation);
}

function answerError(error: Error, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return error instanceof ApiError ? sendAnswer(reply, error.answer) : reply.send(error);
}

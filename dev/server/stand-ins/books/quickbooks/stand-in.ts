import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { readRoutes, writeRoutes } from './api-routes.ts';
import { openCompany } from './company.ts';
import { Fault } from './faults.ts';
import { addGateway, throttle } from './gateway.ts';
import { newRealm } from './new-realm.ts';
import { oauthRoutes, REVOKE_PATH, TOKEN_PATH, TOKEN_RULES } from './oauth-routes.ts';
import type { Ledger, Realm } from './state.ts';
import { keepState } from '../../kept-state.ts';
import type { ApiCall, BooksStandIn, StandInOptions } from '../books-stand-in.ts';
import { consentPath } from '../shared/consent-routes.tsx';
import { OAuth, type OAuthState } from '../shared/oauth.ts';
import { serveBooks } from '../shared/serve-books.ts';
import { TEST_APP } from '../shared/token-route.ts';

interface State {
  oauth: OAuthState;
  realms: Realm[];
}

/** As much of QuickBooks Online's API as Feenote calls, on a loopback port of its own. */
export function startQuickBooksStandIn(options: StandInOptions): Promise<BooksStandIn> {
  const { publicUrl, now, dataFolder } = options;
  const empty: State = { oauth: { grants: [], secrets: {} }, realms: [] };
  const { state, save } = keepState(dataFolder, 'quickbooks', empty);
  const oauth = new OAuth(state.oauth, { now, ...TOKEN_RULES });

  return serveBooks({
    now,
    save,
    subjectOf,
    throttle,
    fail: (reply) => sendFailure(reply, 'System Failure Error'),
    appAt: (url) => appAt(url, publicUrl),
    companies: () => state.realms.map((realm) => openCompany({ realm, now }, oauth, save)),
    addCompany: ({ name = 'Stand-in Company', currency = 'USD' } = {}) => {
      const realm = newRealm(now, name, currency);
      state.realms.push(realm);
      save();
      return openCompany({ realm, now }, oauth, save);
    },
    routes: (api, consentedIds) => {
      oauthRoutes(api, oauth, { publicUrl, consentedIds });
      api.register((scope) => companyRoutes(scope, oauth, state.realms), {
        prefix: '/v3/company/:realmId',
      });
    },
  });
}

function appAt(url: string, publicUrl: string): BooksStandIn['app'] {
  return {
    ...TEST_APP,
    authorizeUrl: publicUrl + consentPath('quickbooks'),
    tokenUrl: url + TOKEN_PATH,
    revokeUrl: url + REVOKE_PATH,
    apiUrl: url,
  };
}

function companyRoutes(api: FastifyInstance, oauth: OAuth, realms: Realm[]): void {
  const { now } = oauth.rules;
  function ledgerOf(realmId: string): Ledger {
    const realm = realms.find(({ id }) => id === realmId);
    if (!realm) throw new Fault(610, `There is no company ${realmId}.`);
    return { realm, now };
  }

  api.setErrorHandler((error: Error, _request, reply) => {
    if (error instanceof Fault) reply.code(400).send(error.body);
    else sendFailure(reply, error.message);
  });
  addGateway(api, oauth, now);
  readRoutes(api, ledgerOf);
  writeRoutes(api, ledgerOf);
}

function sendFailure(reply: FastifyReply, detail: string): void {
  reply.code(500).send(new Fault(10000, detail).body);
}

/** The entity is named in the path, in a query's FROM, or in a batch's items. */
function subjectOf(request: FastifyRequest): ApiCall['subject'] {
  if (request.url.includes('/tokens/')) return 'token';
  const { params, query, body } = request as FastifyRequest<{
    Params: { entity?: string };
    Querystring: { query?: string };
    Body: { BatchItemRequest?: object[] } | undefined;
  }>;
  const names = [
    params.entity,
    /FROM (\w+)/i.exec(query.query ?? '')?.[1],
    ...Object.keys(body?.BatchItemRequest?.[0] ?? {}),
  ].map((name) => name?.toLowerCase());
  const subjects = ['customer', 'invoice', 'payment'] as const;
  return subjects.find((subject) => names.includes(subject)) ?? 'other';
}

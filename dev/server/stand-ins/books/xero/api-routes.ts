import type { FastifyInstance, HTTPMethods } from 'fastify';

import { ACCOUNTS, TAX_RATES } from './chart.ts';
import { type Collection, CONTACTS, INVOICES, PAYMENTS, type Stored } from './collections.ts';
import { type Answer, sendAnswer, withId } from './errors.ts';
import { createGate } from './gate.ts';
import { createReplayer } from './idempotency.ts';
import { listRecords } from './listing.ts';
import type { Ledger, World } from './state.ts';
import { envelope, showOrganisation } from './wire.ts';
import { type ApiRequest, writeRecords } from './writing.ts';

interface Endpoint {
  method: HTTPMethods;
  path: string;
  scope: string;
  work: (ledger: Ledger, request: ApiRequest) => object;
}

const ENDPOINTS = [
  setting('Organisation', ({ organisation }) => ({
    Organisations: [showOrganisation(organisation)],
  })),
  setting('Accounts', () => ({ Accounts: ACCOUNTS })),
  setting('TaxRates', () => ({ TaxRates: TAX_RATES })),
  ...endpointsOf(CONTACTS),
  ...endpointsOf(INVOICES),
  ...endpointsOf(PAYMENTS),
];

/** What a call gets unless it asks for JSON. Xero's would hold the records too. */
const XML_ANSWER: Answer = {
  status: 200,
  headers: { 'content-type': 'text/xml' },
  body: '<Response><Status>OK</Status></Response>',
};

export function apiRoutes(api: FastifyInstance, world: World): void {
  const admit = createGate(world);
  const replayOr = createReplayer(world.now);

  for (const { method, path, scope, work } of ENDPOINTS) {
    api.route({
      method,
      url: `/api.xro/2.0/${path}`,
      handler: (request: ApiRequest, reply) => {
        const ledger = { organisation: admit(request, scope), now: world.now().getTime() };
        const answer = replayOr(request, () => {
          const body = envelope(ledger.now, work(ledger, request));
          return request.headers.accept?.includes('json') ? { status: 200, body } : XML_ANSWER;
        });
        return sendAnswer(reply, answer);
      },
    });
  }
}

function setting(path: string, work: Endpoint['work']): Endpoint {
  return { method: 'GET', path, scope: 'accounting.settings', work };
}

function endpointsOf<Row extends Stored>(collection: Collection<Row>): Endpoint[] {
  const { name, scope, rows, show } = collection;
  const list: Endpoint['work'] = ({ organisation }, request) =>
    listRecords(collection, organisation, request);
  const read: Endpoint['work'] = ({ organisation }, { params: { id = '' } }) => ({
    [name]: [show(withId(rows(organisation), id), organisation)],
  });
  const write: Endpoint['work'] = (ledger, request) => writeRecords(collection, ledger, request);
  return [
    { method: 'GET', path: name, scope, work: list },
    { method: 'GET', path: `${name}/:id`, scope, work: read },
    { method: 'PUT', path: name, scope, work: write },
    { method: 'POST', path: name, scope, work: write },
    { method: 'POST', path: `${name}/:id`, scope, work: write },
  ];
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { answerWrite } from './answer-write.ts';
import { captureChanges } from './changes.ts';
import { attempt, readFields } from './faults.ts';
import { runQuery } from './query.ts';
import type { Ledger, Realm } from './state.ts';
import { entityNamed, getRow } from './tables.ts';
import { write, writeBatch } from './writes.ts';

interface Route {
  Params: { realmId: string; entity: string; id: string };
  Querystring: { query?: string; operation?: string };
}

type Work = (ledger: Ledger, request: FastifyRequest<Route>) => object;
type LedgerOf = (realmId: string) => Ledger;

export function readRoutes(api: FastifyInstance, ledgerOf: LedgerOf): void {
  function get(path: string, work: Work): void {
    api.get<Route>(path, (request) => {
      const ledger = ledgerOf(request.params.realmId);
      return { ...work(ledger, request), time: ledger.now() };
    });
  }

  get('/companyinfo/:id', ({ realm }) => ({
    CompanyInfo: { CompanyName: realm.name, Country: realm.country },
  }));
  get('/preferences', ({ realm }) => ({ Preferences: preferencesOf(realm) }));
  get('/cdc', (ledger, { query }) => captureChanges(ledger, query));
  // A query's fault comes inside a 200.
  get('/query', (ledger, { query }) => attempt(() => runQuery(ledger, query.query ?? '')).body);
  get('/:entity/:id', (ledger, { params }) => {
    const entity = entityNamed(ledger, params.entity);
    return { [entity]: getRow(ledger, entity, params.id) };
  });
}

export function writeRoutes(api: FastifyInstance, ledgerOf: LedgerOf): void {
  function post(path: string, longestRequestId: number, work: Work): void {
    const querySchema = z.object({ requestid: z.string().max(longestRequestId).optional() });
    api.post<Route>(path, (request, reply) => {
      const ledger = ledgerOf(request.params.realmId);
      const { requestid } = readFields(querySchema, request.query);
      const { status, body } = answerWrite(ledger, requestid, () => work(ledger, request));
      return reply.code(status).type('application/json').send(body);
    });
  }

  post('/batch', 36, (ledger, { body }) => writeBatch(ledger, body));
  post('/:entity', 50, (ledger, { query, params, body }) =>
    write(ledger, query.operation ?? 'create', params.entity, body),
  );
}

function preferencesOf({ currency, settings }: Realm): object {
  return {
    CurrencyPrefs: { HomeCurrency: { value: currency }, MultiCurrencyEnabled: false },
    TaxPrefs: {
      UsingSalesTax: settings.salesTax !== 'off',
      ...(settings.salesTax === 'automated' && { PartnerTaxEnabled: true }),
    },
    SalesFormsPrefs: {
      CustomTxnNumbers: settings.customNumbers,
      AllowDiscount: settings.allowDiscount,
      AllowServiceDate: true,
      AutoApplyCredit: settings.autoApplyCredit,
    },
    AccountingInfoPrefs: { BookCloseDate: settings.closedThrough ?? undefined },
  };
}

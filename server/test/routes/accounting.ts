import { closeBooks, connectBooks, consent } from '@feenote/dev/testing/accounting';
import { finalInvoice, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';

const PATH = '/integrations/accounting';

export const OPEN_ROUTES = [`GET ${PATH}/callback`];

const connection = (admin) => connectBooks(admin, 'xero');

async function companyChoices(admin) {
  await consent(admin, 'xero');
  return (await accepted(admin.get(PATH))).companies;
}

function offerTwoCompanies({ books: { xero } }) {
  xero.nextConsent = [xero.addCompany(), xero.addCompany()];
}

async function problem(admin) {
  await connection(admin);
  await closeBooks(admin, today());
  await finalInvoice(admin);
  await accepted(admin.post(`${PATH}/sync`));
  return (await accepted(admin.get(`${PATH}/problems`))).items[0];
}

export const ROUTES = [
  { route: `GET ${PATH}`, role: 'admin' },
  { route: `POST ${PATH}/connect`, role: 'admin', body: () => ({ provider: 'xero' }) },
  {
    route: `POST ${PATH}/company`,
    role: 'admin',
    prepare: offerTwoCompanies,
    record: companyChoices,
    body: ([company]) => ({ companyId: company.id }),
    logs: 'connected integration',
  },
  { route: `GET ${PATH}/setup`, role: 'admin', record: connection },
  {
    route: `POST ${PATH}/setup`,
    role: 'admin',
    record: connection,
    body: async (_record, admin) => (await accepted(admin.get(`${PATH}/setup`))).values,
    logs: 'updated integration',
  },
  { route: `GET ${PATH}/problems`, role: 'admin' },
  {
    route: `POST ${PATH}/problems/:id`,
    role: 'admin',
    record: problem,
    body: () => ({ remedy: 'retry' }),
    logs: 'updated integration',
  },
  { route: 'GET /invoices/:id/accounting', role: 'admin', record: finalInvoice },
];

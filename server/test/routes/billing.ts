import {
  addCase,
  addClient,
  addExpense,
  addReceipt,
  draftBody,
  draftInvoice,
  finalInvoice,
  newReceiptUrl,
  newTime,
  pay,
  paymentBody,
  photo,
} from '@feenote/dev/testing/builders';

export const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'GET /set-password/:token',
  'POST /set-password/:token',
  'GET /assets/*',
  'GET /fonts/*',
];

const addPayment = async (admin) => pay(admin, await finalInvoice(admin));

async function expenseWithReceipt(admin) {
  return addReceipt(admin, await addExpense(admin, { caseId: (await addCase(admin)).id }));
}

const RECEIPT = '/expenses/:expenseId/receipts/:receiptId';
const aboutReceipt = {
  role: 'owner',
  record: expenseWithReceipt,
  url: (expense) => expense.receiptUrl,
};

export const ROUTES = [
  { route: 'GET /me', role: 'anyone' },
  { route: 'PATCH /me', role: 'anyone', body: () => ({ name: 'New' }), logs: 'updated user' },
  {
    route: 'POST /me/password',
    role: 'anyone',
    body: (_, owner) => ({ currentPassword: owner.password, newPassword: 'a new password' }),
    logs: 'updated user',
  },
  { route: 'GET /activity', role: 'anyone' },

  { route: 'GET /firm', role: 'anyone' },
  { route: 'GET /firm/choices', role: 'admin' },
  { route: 'PATCH /firm', role: 'admin', body: () => ({ name: 'New' }), logs: 'updated firm' },

  { route: 'GET /clients', role: 'anyone' },
  { route: 'GET /clients/:id', role: 'anyone', record: addClient },
  {
    route: 'POST /clients',
    role: 'admin',
    body: () => ({ name: 'New', code: 'NEW' }),
    logs: 'created client',
  },
  {
    route: 'PATCH /clients/:id',
    role: 'admin',
    record: addClient,
    body: () => ({ name: 'New' }),
    logs: 'updated client',
  },
  { route: 'DELETE /clients/:id', role: 'admin', record: addClient, logs: 'deleted client' },

  { route: 'GET /cases', role: 'anyone' },
  { route: 'GET /cases/:id', role: 'anyone', record: addCase },
  { route: 'GET /cases/:id/unbilled', role: 'anyone', record: addCase },
  {
    route: 'POST /cases',
    role: 'admin',
    record: addClient,
    body: ({ id }) => ({ clientId: id, title: 'New', matterNo: '1', billingType: 'hourly' }),
    logs: 'created case',
  },
  {
    route: 'PATCH /cases/:id',
    role: 'admin',
    record: addCase,
    body: () => ({ title: 'New' }),
    logs: 'updated case',
  },
  { route: 'DELETE /cases/:id', role: 'admin', record: addCase, logs: 'deleted case' },

  { route: 'GET /sync', role: 'anyone' },
  {
    route: 'POST /sync',
    role: 'anyone',
    body: async (_, owner) => ({ changes: [newTime({ caseId: (await addCase(owner)).id })] }),
    logs: 'created timeEntry',
  },

  { ...aboutReceipt, route: `GET ${RECEIPT}` },
  {
    ...aboutReceipt,
    route: `PUT ${RECEIPT}`,
    url: newReceiptUrl,
    file: photo(),
    logs: 'updated expense',
  },
  { ...aboutReceipt, route: `DELETE ${RECEIPT}`, logs: 'updated expense' },

  { route: 'GET /invoices', role: 'admin' },
  { route: 'GET /receivables', role: 'admin' },
  { route: 'GET /invoices/:id', role: 'admin', record: finalInvoice },
  {
    route: 'POST /invoices',
    role: 'admin',
    record: addCase,
    body: ({ id }, owner) => draftBody(owner, { caseId: id }),
    logs: 'created invoice',
  },
  {
    route: 'PATCH /invoices/:id',
    role: 'admin',
    record: draftInvoice,
    body: () => ({ notes: 'New' }),
    logs: 'updated invoice',
  },
  { route: 'DELETE /invoices/:id', role: 'admin', record: draftInvoice, logs: 'deleted invoice' },
  {
    route: 'POST /invoices/:id/finalize',
    role: 'admin',
    record: draftInvoice,
    logs: 'finalized invoice',
  },
  { route: 'POST /invoices/:id/void', role: 'admin', record: finalInvoice, logs: 'voided invoice' },
  {
    route: 'POST /invoices/:id/export',
    role: 'admin',
    record: finalInvoice,
    params: { format: 'pdf' },
  },

  { route: 'GET /payments', role: 'admin' },
  { route: 'GET /payments/:id', role: 'admin', record: addPayment },
  {
    route: 'POST /invoices/:id/payments',
    role: 'admin',
    record: finalInvoice,
    body: () => paymentBody({ amount: 100 }),
    logs: 'created payment',
  },
  { route: 'DELETE /payments/:id', role: 'admin', record: addPayment, logs: 'deleted payment' },
];

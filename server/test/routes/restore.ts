export const ROUTES = [
  { route: 'GET /sync/epoch', role: 'anyone' },
  { route: 'GET /firm/numbering', role: 'admin' },
  {
    route: 'POST /firm/numbering',
    role: 'admin',
    body: () => ({ nextInvoiceNo: 50 }),
    logs: 'updated firm',
  },
];

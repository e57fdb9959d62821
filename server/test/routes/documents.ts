import { addCase, draftBody, finalInvoice } from '@feenote/dev/testing/builders';

const aboutUnsavedDraft = {
  role: 'admin',
  record: addCase,
  body: ({ id }, owner) => draftBody(owner, { caseId: id }),
};

export const ROUTES = [
  { route: 'GET /invoices/:id/preview', role: 'admin', record: finalInvoice },
  { ...aboutUnsavedDraft, route: 'POST /invoice-previews' },
  { ...aboutUnsavedDraft, route: 'POST /invoice-previews/pdf' },
];

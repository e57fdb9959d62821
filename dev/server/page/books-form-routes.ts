import { booksProviderSchema } from '@feenote/domain/api/accounting';
import { daySchema } from '@feenote/domain/api/values';
import { toMinorUnits } from '@feenote/domain/currency';
import { localDay } from '@feenote/domain/days';
import { notFound } from '@feenote/server/http/refusal';
import type { Routes } from '@feenote/server/http/routes';
import { z } from 'zod';

import type { DevControls } from '../dev-controls.ts';
import type { BooksStandIn, Company } from '../stand-ins/books/books-stand-in.ts';
import { revokeUntilAllowed } from '../stand-ins/books/start-books.ts';

const fateSchema = z.enum(['pass', 'loseReply', 'throttle', 'fail', 'hang']);

const providerParams = z.object({ provider: booksProviderSchema });
const companyParams = providerParams.extend({ id: z.string() });

const paymentSchema = z.object({
  invoiceId: z.string(),
  dollars: z.coerce.number().positive().multipleOf(0.01),
});

export function fateFormRoutes(routes: Routes, controls: DevControls): void {
  routes.post('/forms/books/:provider/fate', {
    schema: { params: providerParams, body: z.object({ fate: fateSchema }) },
    handler: ({ params: { provider }, body: { fate } }, reply) => {
      const { fates, books } = controls;
      fates[provider] = fate;
      books[provider].fate = ({ isWrite }) => (fate === 'loseReply' && !isWrite ? 'pass' : fate);
      return reply.redirect(`/dev#${provider}`, 303);
    },
  });
}

export function companyFormRoutes(routes: Routes, controls: DevControls): void {
  function post<Form>(
    action: string,
    formSchema: z.ZodType<Form>,
    act: (company: Company, form: Form, standIn: BooksStandIn) => void,
  ): void {
    routes.post(`/forms/books/:provider/:id/${action}`, {
      schema: { params: companyParams },
      handler: ({ params: { provider, id }, body }, reply) => {
        const standIn = controls.books[provider];
        const company = standIn.companies().find((known) => known.id === id);
        if (!company) throw notFound('company');
        try {
          act(company, formSchema.parse(body), standIn);
        } catch (error) {
          return reply.code(400).send(`The books refused that. ${String(error)}`);
        }
        return reply.redirect(`/dev#${action}-${id}`, 303);
      },
    });
  }

  post('payments', paymentSchema, (company, { invoiceId, dollars }) =>
    company.addPayment({
      date: localDay(controls.clock.now()),
      reference: String(1_001 + company.payments().length),
      applied: [{ invoiceId, amount: toMinorUnits(dollars, 'USD') }],
    }),
  );
  post('close', z.object({ day: daySchema.or(z.literal('')) }), (company, { day }) =>
    company.closeThrough(day || null),
  );
  post('revoke', z.unknown(), (company, _form, standIn) => revokeUntilAllowed(standIn, company));
}

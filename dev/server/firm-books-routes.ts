import { daySchema } from '@feenote/domain/api/values';
import { findBooksConnection } from '@feenote/server/accounting/connection/queries';
import { notFound } from '@feenote/server/http/refusal';
import type { Routes } from '@feenote/server/http/routes';
import { z } from 'zod';

import type { DevControls } from './dev-controls.ts';
import type { BooksStandIn, Company } from './stand-ins/books/books-stand-in.ts';
import { revokeUntilAllowed } from './stand-ins/books/start-books.ts';

const params = z.object({ firmId: z.string() });

/** Acts in a firm's connected books, for tests that reach the server only over HTTP. */
export function firmBooksRoutes(app: Routes, controls: DevControls): void {
  function booksOf(firmId: string): { standIn: BooksStandIn; company: Company } {
    const connection = findBooksConnection({ ...controls.parts, firmId });
    const standIn = connection && controls.books[connection.provider];
    const company = standIn?.companies().find(({ id }) => id === connection?.accountId);
    if (!standIn || !company) throw notFound('company');
    return { standIn, company };
  }

  app.post('/dev/firms/:firmId/books/close', {
    schema: { params, body: z.object({ day: daySchema.nullable() }) },
    handler: (request, reply) => {
      booksOf(request.params.firmId).company.closeThrough(request.body.day);
      return reply.code(204).send();
    },
  });

  app.post('/dev/firms/:firmId/books/revoke', {
    schema: { params },
    handler: (request, reply) => {
      const { standIn, company } = booksOf(request.params.firmId);
      revokeUntilAllowed(standIn, company);
      return reply.code(204).send();
    },
  });
}

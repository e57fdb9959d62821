import type { Routes } from '@feenote/server/http/routes';

import type { BooksStandIns } from '../stand-ins/books/start-books.ts';

/** Passes each consent page through the dev server, so that it opens on a phone too. */
export function consentPages(routes: Routes, books: BooksStandIns): void {
  for (const [provider, standIn] of Object.entries(books)) {
    routes.route({
      method: ['GET', 'POST'],
      url: `/${provider}/*`,
      // The page is the provider's. Feenote's own policy would stop its form returning to the app.
      helmet: false,
      handler: ({ url, method, body }) =>
        fetch(standIn.url + url, {
          method,
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
          redirect: 'manual',
        }),
    });
  }
}

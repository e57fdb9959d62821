import { booksProviderSchema } from '@feenote/domain/api/accounting';
import type { Routes } from '@feenote/server/http/routes';

import type { DevControls } from '../dev-controls.ts';

/** Passes each consent page through the dev server, so that it opens on a phone too. */
export function consentPages(routes: Routes, controls: DevControls): void {
  for (const provider of booksProviderSchema.options) {
    routes.route({
      method: ['GET', 'POST'],
      url: `/${provider}/*`,
      // The page is the provider's. Feenote's own policy would stop its form returning to the app.
      helmet: false,
      handler: ({ url, method, body }) =>
        fetch(controls.books[provider].url + url, {
          method,
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
          redirect: 'manual',
        }),
    });
  }
}

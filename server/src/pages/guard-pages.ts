import type { Parts } from '../context.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';

/** Lets a page run no script and load nothing from elsewhere, and refuses other sites' forms. */
export function guardPages(routes: Routes, { stripe }: Parts): void {
  const policy = [
    `default-src 'none'`,
    `style-src 'self'`,
    `font-src 'self'`,
    `img-src 'self'`,
    // Browsers hold a form's redirect to this too, and Pay redirects to the checkout.
    `form-action 'self' ${stripe.checkoutOrigin}`,
    `base-uri 'none'`,
    `frame-ancestors 'none'`,
  ].join('; ');

  routes.addHook('onRequest', (request, reply, done) => {
    reply.header('content-security-policy', policy);
    const source = request.headers['sec-fetch-site'];
    if (request.method === 'POST' && (source === 'cross-site' || source === 'same-site')) {
      throw notAllowed('That form came from another site, so nothing was done.');
    }
    done();
  });
}

import type { ProviderApp } from './provider.ts';

/** Signs a request in as the operator's app, and not as a firm. */
export function appAuthorization({ clientId, clientSecret }: ProviderApp): string {
  return `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
}

import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { buildApp } from '../src/app.ts';
import { transportFor } from '../src/http/transport.ts';

const PROXY = '127.0.0.2';

/** Hands a request straight to an app that trusts one proxy. */
function forward({ parts }, url, { protocol, from = PROXY }) {
  const app = buildApp(parts, { level: 'silent' }, transportFor({ TRUSTED_PROXY: PROXY }));
  return app.inject({ url, remoteAddress: from, headers: { 'x-forwarded-proto': protocol } });
}

test('what reached the proxy as HTTPS is answered', async ({ server }) => {
  expect((await forward(server, '/health', { protocol: 'https' })).statusCode).toBe(200);
});

test('plain HTTP is refused before a sign-in is asked for', async ({ server }) => {
  expect((await forward(server, '/me', { protocol: 'http' })).json().code).toBe('https_only');
});

test('a page is refused over plain HTTP', async ({ server }) => {
  expect((await forward(server, '/set-password/token', { protocol: 'http' })).statusCode).toBe(403);
});

test('no proxy is believed but the trusted one', async ({ server }) => {
  const reply = await forward(server, '/health', { protocol: 'https', from: '127.0.0.3' });

  expect(reply.json().code).toBe('https_only');
});

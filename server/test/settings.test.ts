import { randomBytes } from 'node:crypto';

import { PRODUCTION_SETTINGS } from '@feenote/dev/server/production-settings';
import { afterEach, expect, test, vi } from 'vitest';

import { transportFor } from '../src/http/transport.ts';
import { readServerSettings } from '../src/settings.ts';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

function complaintsAbout(changes) {
  const settings = { ...PRODUCTION_SETTINGS, TRUSTED_PROXY: '127.0.0.1', ...changes };
  for (const [name, value] of Object.entries(settings)) vi.stubEnv(name, value);
  vi.spyOn(process, 'exit').mockImplementation(() => {});
  const printError = vi.spyOn(console, 'error').mockImplementation(() => {});
  readServerSettings();
  return printError.mock.calls.join();
}

test.for([
  ['SECRET_KEY', 'Qm7Kp2Vx9Ld4Zs8R'],
  ['SECRET_KEY', 'a'.repeat(40)],
  ['SECRET_KEY', 'Qm7Kp2Vx9Ld4'.repeat(3)],
  ['SECRET_KEY', 'please-change-me-before-going-live-2027'],
  ['TRUSTED_PROXY', 'true'],
  ['TRUSTED_PROXY', '0.0.0.0/0'],
  ['TLS_CERT_FILE', 'without-its-key.pem'],
  ['XERO_CLIENT_ID', 'without-its-secret'],
])('refuses %s=%s, by name', ([name, value]) => {
  expect(complaintsAbout({ [name]: value })).toContain(name);
});

test.for(['base64', 'hex'])('takes a random key in %s', (encoding) => {
  expect(complaintsAbout({ SECRET_KEY: randomBytes(32).toString(encoding) })).toBe('');
});

test('takes a list of proxies', () => {
  expect(complaintsAbout({ TRUSTED_PROXY: '10.0.0.0/24, ::1' })).toBe('');
});

test('names the settings of a certificate that is not one', () => {
  const files = { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename };

  expect(() => transportFor(files)).toThrow('TLS_CERT_FILE and TLS_KEY_FILE');
});

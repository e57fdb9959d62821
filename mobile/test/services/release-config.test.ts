import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const EXPO = require.resolve('expo/bin/cli');

function configWith(variables) {
  const env = jest.replaceProperty(process, 'env', { ...process.env, ...variables });
  let config;
  try {
    jest.isolateModules(() => (config = jest.requireActual('../../app.config').default));
  } finally {
    env.restore();
  }
  return config;
}

test.each(['http://billing.example', 'billing.example'])('a release refuses %s', (API_URL) => {
  expect(() => configWith({ API_URL })).toThrow('API_URL must start with https://');
});

test('a development build takes the dev server’s address', () => {
  const API_URL = 'http://127.0.0.1:4310';

  expect(configWith({ API_URL, APP_VARIANT: 'development' }).extra.apiUrl).toBe(API_URL);
});

describe('a release’s native settings', () => {
  let application, permissions, infoPlist, entitlements;
  beforeAll(async () => {
    const env = {
      ...process.env,
      API_URL: 'https://billing.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    };
    const command = [EXPO, 'config', '--type', 'introspect', '--json'];
    const { stdout } = await promisify(execFile)(process.execPath, command, { env });
    const { android, ios } = JSON.parse(stdout)._internal.modResults;
    application = android.manifest.manifest.application[0].$;
    permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    ({ infoPlist, entitlements } = ios);
  });

  test('allow no cleartext on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('allow no cleartext on Android', () => {
    expect(application['android:usesCleartextTraffic']).toBe('false');
  });

  test('claim no entitlement on iOS', () => {
    expect(entitlements).toEqual({});
  });

  test('do not ask to draw over other apps on Android', () => {
    expect(permissions).toContainEqual({
      'android:name': 'android.permission.SYSTEM_ALERT_WINDOW',
      'tools:node': 'remove',
    });
  });

  test('keep the store out of Android’s backup and transfer', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

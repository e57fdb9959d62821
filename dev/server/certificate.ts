import { writeFile } from 'node:fs/promises';
import { globalAgent } from 'node:https';
import path from 'node:path';

import { generate } from 'selfsigned';

const IP_ADDRESS = 7;

/** Makes a certificate for loopback that this process trusts. Returns the settings that name it. */
export async function trustedCertificateIn(folder: string): Promise<Record<string, string>> {
  const pair = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: '127.0.0.1' }] }],
  });
  const settings = {
    TLS_CERT_FILE: path.join(folder, 'certificate.pem'),
    TLS_KEY_FILE: path.join(folder, 'key.pem'),
  };
  await writeFile(settings.TLS_CERT_FILE, pair.cert);
  await writeFile(settings.TLS_KEY_FILE, pair.private);
  globalAgent.options.ca = pair.cert;
  return settings;
}

import { readFileSync } from 'node:fs';
import { createSecureContext, type SecureContextOptions } from 'node:tls';

import type { FastifyServerOptions, onRequestHookHandler } from 'fastify';
import { z } from 'zod';

import { Refusal } from './refusal.ts';
import { OperatorError } from '../operator-error.ts';

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const transportSchema = z
  .object({
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXY: z
      .string()
      .refine(
        (list) => list === '' || list.split(',').every(isProxyAddress),
        'Set it to your proxy’s own addresses, such as 127.0.0.1 or 10.0.0.0/24.',
      )
      .optional(),
  })
  .refine(
    (settings) => Boolean(settings.TLS_CERT_FILE) === Boolean(settings.TLS_KEY_FILE),
    'Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.',
  )
  .refine(
    (settings) => Object.values(settings).some(Boolean),
    'Set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS, or TRUSTED_PROXY if a proxy serves it.',
  );
export type TransportSettings = z.infer<typeof transportSchema>;

export function transportFor({
  TLS_CERT_FILE: certificateFile,
  TLS_KEY_FILE: keyFile,
  TRUSTED_PROXY: proxies,
}: TransportSettings): FastifyServerOptions & { https?: SecureContextOptions } {
  return {
    trustProxy: proxies || false,
    https: certificateFile && keyFile ? readCertificate(certificateFile, keyFile) : undefined,
  };
}

/** No redirect, which would let a caller go on sending passwords in the clear without noticing. */
export const refusePlainHttp: onRequestHookHandler = (request, _reply, done) => {
  if (request.protocol !== 'https') {
    throw new Refusal(403, 'https_only', 'This server answers only over HTTPS.');
  }
  done();
};

function isProxyAddress(text: string): boolean {
  const address = text.trim();
  const isEveryone = address.endsWith('/0');
  return proxySchema.safeParse(address).success && !isEveryone;
}

function readCertificate(certificateFile: string, keyFile: string): SecureContextOptions {
  try {
    const pair = { cert: readFileSync(certificateFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key. ${String(error)}`,
    );
  }
}

import { createHash, randomBytes } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a token, so that a copy of the database signs nobody in. */
export function fingerprint(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

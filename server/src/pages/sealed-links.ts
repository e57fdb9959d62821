import { addMinutes } from 'date-fns/addMinutes';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Parts } from '../context.ts';

interface SealedLinks<Claim> {
  seal: (parts: Parts, claim: Claim) => string;
  /** Null for a token that has expired, was altered, or was made for another purpose. */
  open: (parts: Parts, token: string) => Claim | null;
}

interface Sealed<Claim> {
  purpose: string;
  expiresAt: number;
  claim: Claim;
}

export const tokenQuery = z.object({ token: z.string().catch('') });

/** Short-lived tokens that carry their own claim, so that nothing of them is stored. */
export function sealedLinks<Claim>(purpose: string, minutes: number): SealedLinks<Claim> {
  return {
    seal({ vault, clock }, claim) {
      return vault.seal({ purpose, claim, expiresAt: addMinutes(clock(), minutes).getTime() });
    },
    open({ vault, clock }, token) {
      const [, sealed] = attempt(() => vault.open<Sealed<Claim>>(token));
      const isGood = sealed?.purpose === purpose && sealed.expiresAt > clock().getTime();
      return isGood ? sealed.claim : null;
    },
  };
}

import { z } from 'zod';

export const portalInviteSchema = z.object({ url: z.string(), expiresAt: z.string() });
export type PortalInvite = z.infer<typeof portalInviteSchema>;

/** Where the portal may lead a client: this server, and the card checkout. */
export const portalOriginsSchema = z.object({ origins: z.array(z.string()) });

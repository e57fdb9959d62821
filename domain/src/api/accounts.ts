import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { ledesIdSchema, timekeeperTitleSchema } from './ledes.ts';
import { emailSchema, line, orBlank } from './text.ts';
import { idSchema, rateSchema } from './values.ts';

export const MINIMUM_PASSWORD_LENGTH = 10;

const roleSchema = z.enum(['admin', 'timekeeper'], 'Choose admin or timekeeper.');
export type Role = z.infer<typeof roleSchema>;

/** What everyone in a firm may know of each other. */
const teammateSchema = z.object({ id: z.string(), name: z.string(), active: z.boolean() });
export type Teammate = z.infer<typeof teammateSchema>;

export const userSchema = teammateSchema.extend({
  firmId: z.string(),
  email: z.string(),
  role: roleSchema,
  defaultRate: z.number(),
});
export type User = z.infer<typeof userSchema>;

export const userOrTeammateSchema = z.union([userSchema, teammateSchema]);

/** A person as an admin sees them. They have joined once they have set a password. */
export const memberSchema = userSchema.extend({
  hasJoined: z.boolean(),
  timekeeperId: z.string().nullable(),
  timekeeperTitle: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberOrTeammateSchema = z.union([memberSchema, teammateSchema]);

export const profileSchema = z.object({
  name: line(LIMITS.name).min(1, 'Enter a name.'),
  defaultRate: rateSchema,
});

export const profileChangesSchema = profileSchema.partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const newUserSchema = profileSchema.extend({ email: emailSchema, role: roleSchema });
export type NewUser = z.infer<typeof newUserSchema>;

export const memberFieldsSchema = newUserSchema.extend({
  timekeeperId: orBlank(ledesIdSchema),
  timekeeperTitle: orBlank(timekeeperTitleSchema),
});
export type MemberFields = z.infer<typeof memberFieldsSchema>;

export const invitationSchema = memberFieldsSchema
  .partial({ timekeeperId: true, timekeeperTitle: true })
  .extend({ id: idSchema.optional() });
export type Invitation = z.infer<typeof invitationSchema>;

export const memberChangesSchema = memberFieldsSchema.extend({ active: z.boolean() }).partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const INVITE_DAYS = 7;

export const inviteLinkSchema = z.object({ url: z.string() });

// The same accented letter can arrive as different code points from different keyboards.
const passwordSchema = z
  .string('Enter your password.')
  .max(LIMITS.password, { error: `Use at most ${LIMITS.password} characters.`, abort: true })
  .normalize('NFKC');

const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');

export const newPasswordSchema = passwordSchema.min(
  MINIMUM_PASSWORD_LENGTH,
  `Use at least ${MINIMUM_PASSWORD_LENGTH} characters.`,
);

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshSchema = z.object({
  refreshToken: z.string().max(LIMITS.token, 'That token is too long.'),
});

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

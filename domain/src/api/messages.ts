import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { paragraphs } from './text.ts';
import { idSchema } from './values.ts';

export const messageSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  sender: z.enum(['firm', 'client']),
  userId: z.string().nullable(),
  body: z.string(),
  sentAt: z.string(),
  /** When the other side first saw it. */
  readAt: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z.object({
  id: idSchema.optional(),
  body: paragraphs(LIMITS.description).min(1, 'Write a message.'),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** One client's row in the inbox. Its id is the client's. */
export const threadSchema = z.object({
  id: z.string(),
  clientName: z.string(),
  lastMessage: messageSchema,
  unreadCount: z.number(),
});
export type Thread = z.infer<typeof threadSchema>;

/** Names the newest message that was on the screen, so that a later one stays unread. */
export const readMarkSchema = z.object({ upToId: idSchema });

export const unreadSchema = z.object({ unreadCount: z.number() });

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const formSchema = z.object({ formToken: z.string(), body: z.string() }).partial().catch({});

/** The token and the message that a request carries, however wrong the rest of it is. */
export function sentForm(request: FastifyRequest): z.infer<typeof formSchema> {
  return formSchema.parse(request.body);
}

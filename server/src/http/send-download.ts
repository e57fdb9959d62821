import type { Readable } from 'node:stream';

import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

export interface Download<Bytes = Buffer> {
  name: string;
  type: string;
  bytes: Bytes;
}

export function sendDownload(
  reply: FastifyReply,
  { name, type, bytes }: Download<Buffer | Readable>,
): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', contentDisposition(name))
    .header('cache-control', 'no-store')
    .send(bytes);
}

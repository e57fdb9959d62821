import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

export interface Download {
  name: string;
  type: string;
  bytes: Buffer;
}

export function sendDownload(reply: FastifyReply, { name, type, bytes }: Download): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', contentDisposition(name))
    .header('cache-control', 'no-store')
    .send(bytes);
}

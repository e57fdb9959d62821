import { z } from 'zod';

import type { NamedFile } from '@/device/device';

import type { Send } from './connection';

type Call = <Reply>(url: string, reply: z.ZodType<Reply>, values?: object) => Promise<Reply>;

type FileContent = Omit<NamedFile, 'name'>;

/** The server's routes. Each call names the schema that its reply must fit. */
export interface Api {
  get: Call;
  post: Call;
  patch: Call;
  delete: (url: string) => Promise<unknown>;
  download: (method: 'GET' | 'POST', url: string, values?: object) => Promise<FileContent>;
  downloadArchive: (url: string) => Promise<FileContent>;
  upload: <Reply>(url: string, reply: z.ZodType<Reply>, file: FileContent) => Promise<Reply>;
}

// Nobody waits for an upload, and on a weak signal a photo needs longer than other requests get.
const UPLOAD_TIMEOUT_MS = 120_000;
const ARCHIVE_TIMEOUT_MS = 600_000;

export const noContent = z.literal('');

const fileSchema = z.object({
  type: z.string().refine((type) => type !== 'text/html'),
  bytes: z.instanceof(Uint8Array),
});

export function createApi(send: Send): Api {
  return {
    get: (url, reply, params) => send({ method: 'GET', url, params }, reply),
    // Without a body, axios would label the request as a form.
    post: (url, reply, data = {}) => send({ method: 'POST', url, data }, reply),
    patch: (url, reply, data = {}) => send({ method: 'PATCH', url, data }, reply),
    delete: (url) => send({ method: 'DELETE', url }, noContent),
    download: (method, url, values = {}) => {
      const data = method === 'POST' ? values : undefined;
      return send({ method, url, data, responseType: 'arraybuffer' }, fileSchema);
    },
    downloadArchive: (url) =>
      send({ url, responseType: 'arraybuffer', timeout: ARCHIVE_TIMEOUT_MS }, fileSchema),
    upload: (url, reply, { type, bytes }) => {
      const headers = { 'Content-Type': type };
      return send({ method: 'PUT', url, headers, data: bytes, timeout: UPLOAD_TIMEOUT_MS }, reply);
    },
  };
}

import { type PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { parseISO } from 'date-fns/parseISO';
import type { FastifyReply } from 'fastify';
import { ZipFile } from 'yazl';

import type { Archive } from './archive.ts';
import type { FirmContext } from '../context.ts';
import { firmToday } from '../firm/today.ts';
import { sendDownload } from '../http/send-download.ts';

/** Streams a zip, no faster than it is received. */
export function sendArchive(
  reply: FastifyReply,
  context: FirmContext,
  { name, files }: Archive,
): FastifyReply {
  const today = firmToday(context);
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  // A failure breaks the download off, so that part of an export is never taken for all of it.
  fill(zip, files, parseISO(today)).catch((error: Error) => output.destroy(error));
  return sendDownload(reply, {
    name: `${name}-${today}.zip`,
    type: 'application/zip',
    bytes: output,
  });
}

async function fill(zip: ZipFile, files: Archive['files'], mtime: Date): Promise<void> {
  for await (const { name, content } of files) {
    const stream = Readable.from(content, { objectMode: false });
    zip.addReadStream(stream, name, { mtime, compress: name.endsWith('.json') });
    await finished(stream);
  }
  zip.end();
}

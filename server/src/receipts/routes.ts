import { expenseSchema } from '@feenote/domain/api/entries';
import { idSchema } from '@feenote/domain/api/values';
import { LIMITS } from '@feenote/domain/limits';
import { z } from 'zod';

import { cleanPhoto } from './clean-photo.ts';
import { attachReceipt, readReceipt, removeReceipt } from './expense-receipts.ts';
import { fileOf, NO_CONTENT } from '../http/answers.ts';
import { FILE_WORK } from '../http/rate-limits.ts';
import type { Routes } from '../http/routes.ts';
import { sendDownload } from '../http/send-download.ts';

const RECEIPT = '/expenses/:expenseId/receipts/:receiptId';
const STORED_TYPE = 'image/jpeg';
const receiptParams = z.object({ expenseId: idSchema, receiptId: idSchema });

/** Needs a scope of its own, because it takes every body as a file, whatever its label says. */
export function receiptRoutes(routes: Routes): void {
  routes.removeAllContentTypeParsers();
  routes.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  routes.put(RECEIPT, {
    bodyLimit: LIMITS.receiptBytes,
    config: FILE_WORK,
    schema: {
      summary: 'Attach a photo to an expense, or replace the one that it has',
      description:
        'Give a new UUID as `receiptId`. Repeating the call changes nothing. ' +
        'Anything but a JPEG, PNG or WebP is a 422. ' +
        'Replacing the photo of an expense that is invoiced, or on a closed case, is a 409.',
      params: receiptParams,
      consumes: ['image/jpeg', 'image/png', 'image/webp'],
      body: z.instanceof(Buffer, { error: 'Send the photo as the body.' }),
      response: { 200: expenseSchema },
    },
    handler: async ({ caller, params, body }) =>
      attachReceipt(caller, params, await cleanPhoto(body)),
  });

  routes.get(RECEIPT, {
    schema: {
      summary: 'Download the photo at an expense’s `receiptUrl`',
      description: 'It is upright, and has no metadata such as the location.',
      params: receiptParams,
      response: fileOf(STORED_TYPE),
    },
    handler: ({ caller, params }, reply) => {
      const bytes = readReceipt(caller, params);
      sendDownload(reply, { name: 'receipt.jpg', type: STORED_TYPE, bytes });
    },
  });

  routes.delete(RECEIPT, {
    schema: {
      summary: 'Remove this photo, if the expense still has it',
      params: receiptParams,
      response: NO_CONTENT,
    },
    handler: ({ caller, params }, reply) => {
      removeReceipt(caller, params);
      reply.code(204).send();
    },
  });
}

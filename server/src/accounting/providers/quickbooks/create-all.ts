import { hash } from 'node:crypto';

import { z } from 'zod';

import { type Entity, type QuickBooksApi, wrapped } from './api.ts';
import { checkReply } from './faults.ts';
import { BooksError } from '../books-error.ts';
import type { Outcomes } from '../provider.ts';

const LONGEST_ITEM_ID = 10;

const replySchema = z.object({ BatchItemResponse: z.array(z.looseObject({ bId: z.string() })) });

interface Translation<Ours, Row, Made> {
  entity: Entity<Row>;
  /** An error keeps that one record from being sent. */
  write: (ours: Ours) => object | BooksError;
  read: (row: Row, ours: Ours) => Made;
}

/** Creates the records in one batch, in which each succeeds or fails alone. */
export async function createAll<Ours extends { marker: string }, Row, Made>(
  api: QuickBooksApi,
  records: Ours[],
  requestId: string,
  { entity, write, read }: Translation<Ours, Row, Made>,
): Outcomes<Made> {
  const items = records.map((ours) => ({ ours, bId: itemIdOf(ours.marker), body: write(ours) }));
  const requests = items
    .filter(({ body }) => !(body instanceof BooksError))
    .map(({ bId, body }) => ({ bId, operation: 'create', [entity.name]: body }));
  const replies = await sendBatch(api, requests, requestId);
  const rowSchema = wrapped(entity);

  return items.map(({ ours, bId, body }) => {
    if (body instanceof BooksError) return body;
    const reply = replies.find((item) => item.bId === bId);
    const row = checkReply(rowSchema, reply);
    return row instanceof BooksError ? row : read(row, ours);
  });
}

async function sendBatch(
  api: QuickBooksApi,
  requests: object[],
  requestid: string,
): Promise<{ bId: string }[]> {
  if (requests.length === 0) return [];
  const reply = await api.post('batch', replySchema, { BatchItemRequest: requests }, { requestid });
  return reply.BatchItemResponse;
}

/** Named for the record and not its place, so that a replayed reply never fits another record. */
function itemIdOf(marker: string): string {
  return hash('sha256', marker).slice(0, LONGEST_ITEM_ID);
}

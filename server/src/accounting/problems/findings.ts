import type { BooksProblem, Remedy } from '@feenote/domain/api/accounting';

import { type Finding, rulesOf } from './causes.ts';
import { isClientErased } from '../../clients/queries.ts';
import type { FirmContext } from '../../context.ts';
import { newId } from '../../database/ids.ts';

type Answered = Pick<Finding, 'cause' | 'subject'> & { amount: number; answer: Remedy };

const OF_RECORD = 'firmId = :firmId AND recordId = :recordId';

/** Makes these the record's problems. One that was there keeps its id, and any answer. */
export function saveFindings(
  context: FirmContext,
  { clientId, invoiceId }: Pick<BooksProblem, 'clientId' | 'invoiceId'>,
  findings: Finding[],
): void {
  const { database, firmId } = context;
  const record = { firmId, clientId, invoiceId, recordId: invoiceId ?? clientId };
  const worded = isClientErased(context, clientId) ? findings.map(withoutDetails) : findings;
  const saved = worded.map((finding) =>
    database.one<{ id: string }>(
      `INSERT INTO books_problems (id, firmId, clientId, invoiceId, cause, subject, kind, reason,
         amount)
       VALUES (:id, :firmId, :clientId, :invoiceId, :cause, :subject, :kind, :reason, :amount)
       ON CONFLICT DO UPDATE SET reason = :reason, amount = :amount RETURNING id`,
      { amount: null, ...finding, ...record, id: newId(), kind: rulesOf(finding).kind },
    ),
  );
  database.run(
    `DELETE FROM books_problems WHERE ${OF_RECORD} AND answer IS NULL
       AND id NOT IN (SELECT value FROM json_each(:ids))`,
    { ...record, ids: JSON.stringify(saved.map(({ id }) => id)) },
  );
}

export function listAnswered({ database, firmId }: FirmContext, recordId: string): Answered[] {
  return database.all<Answered>(
    `SELECT cause, subject, coalesce(amount, 0) AS amount, answer FROM books_problems
     WHERE ${OF_RECORD} AND answer IS NOT NULL`,
    { firmId, recordId },
  );
}

export function answerTo(
  context: FirmContext,
  recordId: string,
  { cause, subject }: Finding,
): Remedy | undefined {
  const answered = listAnswered(context, recordId);
  return answered.find((each) => each.cause === cause && each.subject === subject)?.answer;
}

/** A retry answers nothing, so its problem comes back if the next look finds it again. */
export function saveAnswer({ database, firmId }: FirmContext, id: string, answer: Remedy): void {
  const change =
    answer === 'retry'
      ? 'DELETE FROM books_problems'
      : 'UPDATE books_problems SET answer = :answer';
  database.run(`${change} WHERE firmId = :firmId AND id = :id AND answer IS NULL`, {
    firmId,
    id,
    answer,
  });
}

function withoutDetails(finding: Finding): Finding {
  return { ...finding, reason: finding.reasonOnceErased ?? finding.reason };
}

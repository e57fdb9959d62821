import { subDays } from 'date-fns/subDays';
import type { VNode } from 'preact';

import { Notice } from './Notice.tsx';
import type { FirmContext } from '../context.ts';

interface Props {
  context: FirmContext;
  subjectId: string;
}

const DAYS_SHOWN = 30;

/** Says how the last deletion request ended, if it lately ended with nothing erased. */
export function EarlierRequest({ context, subjectId }: Props): VNode | null {
  const status = findLatestStatus(context, subjectId);
  if (status === 'cancelled') {
    return <Notice tone="good" title="The request was withdrawn" text="Nothing was erased." />;
  }
  if (status === 'declined') {
    const text = 'Its reason was sent to you by e-mail. You can ask again.';
    return <Notice tone="caution" title="The firm declined your request" text={text} />;
  }
  return null;
}

function findLatestStatus(
  { database, clock, firmId }: FirmContext,
  subjectId: string,
): string | undefined {
  return database.get<{ status: string }>(
    `SELECT status FROM deletion_requests
     WHERE firmId = :firmId AND subjectId = :subjectId AND changedAt > :since
     ORDER BY changedAt DESC, id DESC LIMIT 1`,
    { firmId, subjectId, since: subDays(clock(), DAYS_SHOWN).toISOString() },
  )?.status;
}

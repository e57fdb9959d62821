import type { DeletionRequest } from '@feenote/domain/api/deletion';

import { findUser } from '../accounts/queries.ts';
import { findClientBasics } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import type { StoredRequest, SubjectKind } from './queries.ts';
import { getFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';

type Finder = (context: FirmContext, id: string) => { name: string } | null;

const FINDERS: Record<SubjectKind, Finder> = {
  user: findUser,
  client: findClientBasics,
  firm: getFirm,
};

export function viewRequest(context: FirmContext, request: StoredRequest): DeletionRequest {
  const { id, kind, subjectId, status, requestedAt, eraseOn, dueOn, nextStepAt } = request;
  const subject = isErased(request) ? null : FINDERS[kind](context, subjectId);
  const subjectName = subject?.name ?? null;
  const isOverdue = nextStepAt !== null && dueOn < firmToday(context);
  return { id, kind, subjectId, subjectName, status, requestedAt, eraseOn, dueOn, isOverdue };
}

export function isErased({ status }: Pick<StoredRequest, 'status'>): boolean {
  return status === 'erased' || status === 'done';
}

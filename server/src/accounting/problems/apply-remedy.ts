import type { Remedy } from '@feenote/domain/api/accounting';

import { saveAnswer } from './findings.ts';
import { getProblem } from './queries.ts';
import { logActivity } from '../../activity/queries.ts';
import type { UserContext } from '../../context.ts';
import { brokenRule } from '../../http/refusal.ts';
import { queueRecordOf } from '../queue/enqueue.ts';

/** Only notes the answer. The sync acts on it, once it has seen that things still stand so. */
export function applyRemedy(context: UserContext, id: string, remedy: Remedy): void {
  context.database.transaction(() => {
    const { remedies, ...problem } = getProblem(context, id);
    if (!remedies.includes(remedy)) throw brokenRule('remedy', 'That does not mend this problem.');
    saveAnswer(context, id, remedy);
    queueRecordOf(context, problem);
    logActivity(context, 'updated', 'integration', 'accounting');
  });
}

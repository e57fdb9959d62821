import { newTime, paymentBody, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { v7 as newId } from 'uuid';

const ENTRIES_IN_INVOICE = 5;

/**
 * Syncs, drafts, finalizes and pays, round after round, and notes each answer in `acknowledged`.
 * Like a phone, it repeats a call that got no answer.
 */
export function createBiller(caseId, acknowledged) {
  let round = billingRound(caseId, acknowledged);
  let call = round.next();

  async function finishRound(admin) {
    while (!call.done) call = round.next(await accepted(admin.post(...call.value)));
    round = billingRound(caseId, acknowledged);
    call = round.next();
  }

  async function workUntilCutOff(admin) {
    try {
      for (;;) await finishRound(admin);
    } catch (error) {
      if (!error.isAxiosError) throw error;
    }
  }

  return { finishRound, workUntilCutOff };
}

/** Yields each call's path and body, and is handed its answer. */
function* billingRound(caseId, acknowledged) {
  const changes = Array.from({ length: ENTRIES_IN_INVOICE }, () => newTime({ caseId }));
  const { results } = yield ['/sync', { changes }];
  const timeEntryIds = results.map((result) => result.record.id);
  acknowledged.entryIds.push(...timeEntryIds);

  const id = newId();
  const days = { periodStart: changes[0].record.date, periodEnd: today(), dueDate: '2099-01-01' };
  yield ['/invoices', { id, caseId, ...days, timeEntryIds, expenseIds: [] }];
  const { number, total } = yield [`/invoices/${id}/finalize`];
  acknowledged.invoices.push({ id, number, paid: total });

  const payment = yield [`/invoices/${id}/payments`, paymentBody({ id: newId(), amount: total })];
  acknowledged.paymentIds.push(payment.id);
}

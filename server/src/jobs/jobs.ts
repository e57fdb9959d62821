import type { Job } from './runner.ts';
import { listFirmsToSync } from '../accounting/queue/queries.ts';
import { runSync } from '../accounting/sync/run-sync.ts';
import { deletions, scrubbing } from '../deletion/jobs.ts';
import { deliverMail } from '../mail/deliver-mail.ts';
import { listFirmsToCheck } from '../online-payments/check-schedule.ts';
import { listFirmsGoneLive, removeTestPayments } from '../online-payments/remove-test-payments.ts';
import { runDueChecks } from '../online-payments/sync-stripe.ts';

const testPayments: Job = (parts) =>
  listFirmsGoneLive(parts).map((firmId) => ({
    name: `test payments of ${firmId}`,
    run: () => Promise.resolve({ ...parts, firmId }).then(removeTestPayments),
  }));

// A task for each firm, so that one firm's hung call delays no other firm.
const onlinePayments: Job = (parts) =>
  listFirmsToCheck(parts).map((firmId) => ({
    name: `online payments of ${firmId}`,
    run: () => runDueChecks({ ...parts, firmId }),
  }));

const accounting: Job = (parts) =>
  listFirmsToSync(parts).map((firmId) => ({
    name: `accounting of ${firmId}`,
    run: (stopping) => runSync({ ...parts, firmId }, stopping),
  }));

const mail: Job = (parts, log) => [
  { name: 'mail', run: (stopping) => deliverMail(parts, log, stopping) },
];

// Each may queue work for those after it.
export const JOBS: Job[] = [testPayments, onlinePayments, accounting, deletions, mail, scrubbing];

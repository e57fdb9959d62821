import type { Job } from './runner.ts';
import { deliverMail } from '../mail/deliver-mail.ts';
import { listFirmsToCheck } from '../online-payments/check-schedule.ts';
import { runDueChecks } from '../online-payments/sync-stripe.ts';

// A task for each firm, so that one firm's hung call delays no other firm.
const onlinePayments: Job = (parts) =>
  listFirmsToCheck(parts).map((firmId) => ({
    name: `online payments of ${firmId}`,
    run: () => runDueChecks({ ...parts, firmId }),
  }));

const mail: Job = (parts, log) => [{ name: 'mail', run: () => deliverMail(parts, log) }];

// Mail comes last, since the others queue some.
export const JOBS: Job[] = [onlinePayments, mail];

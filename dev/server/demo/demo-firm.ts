import { addUser } from '@feenote/server/accounts/add-user';
import { isEmailTaken } from '@feenote/server/accounts/queries';
import { addCase } from '@feenote/server/cases/save-case';
import { addClient } from '@feenote/server/clients/save-client';
import type { Parts, UserContext } from '@feenote/server/context';
import { createFirm } from '@feenote/server/firm/create-firm';
import { editFirm } from '@feenote/server/firm/edit-firm';
import { firmToday } from '@feenote/server/firm/today';
import { connectStripe } from '@feenote/server/online-payments/connect-stripe';

import type { DevServer } from '../dev-server.ts';
import { planCase, planWithNoCase } from './demo-agenda.ts';
import { syncWithQuickBooks } from './demo-books.ts';
import { converse, payOnline } from './demo-portal.ts';
import { localTimeZone } from '../empty-firm.ts';
import type { StripeStandIn } from '../stand-ins/stripe/stand-in.ts';
import { DEMO_EMAILS, giveTestLogin } from '../test-logins.ts';
import { DEMO_CLIENTS, DEMO_LETTERHEAD } from './demo-data.ts';
import { backdated, bill, captureWork, type Team } from './demo-work.ts';

const FOUNDED_DAYS_AGO = 80;

/** Builds the firm through the server's own actions, so that it obeys every rule. */
export async function addDemoFirmOnce(server: DevServer): Promise<void> {
  const { parts, stripe } = server;
  if (isEmailTaken(parts, DEMO_EMAILS.admin)) return;
  const team = foundFirm(parts);
  await connectStripe(team.dana, 'rk_test_demo');
  await fillBooks(team, stripe);
  planWithNoCase(team);
  for (const { user } of Object.values(team)) giveTestLogin(parts, user);
  await syncWithQuickBooks(team.dana, server, firmToday(backdated(team.dana, FOUNDED_DAYS_AGO)));
}

function foundFirm(parts: Parts): Team {
  const admin = createFirm(
    backdated(parts, FOUNDED_DAYS_AGO),
    { name: 'Whitlock & Hale LLP', currency: 'USD', timeZone: localTimeZone() },
    { name: 'Dana Whitlock', email: DEMO_EMAILS.admin, defaultRate: 35_000 },
  );
  const dana = { ...parts, firmId: admin.firmId, user: admin };
  const founder = backdated(dana, FOUNDED_DAYS_AGO);
  editFirm(founder, DEMO_LETTERHEAD);

  function hire(name: string, email: string, defaultRate: number): UserContext {
    return { ...dana, user: addUser(founder, { name, email, defaultRate, role: 'timekeeper' }) };
  }
  return {
    dana,
    omar: hire('Omar Haddad', DEMO_EMAILS.timekeeper, 24_000),
    priya: hire('Priya Nair', 'priya@whitlockhale.example', 28_500),
  };
}

async function fillBooks(team: Team, stripe: StripeStandIn): Promise<void> {
  const founder = backdated(team.dana, FOUNDED_DAYS_AGO);
  const invoices = DEMO_CLIENTS.flatMap((client) => {
    const clientId = addClient(founder, client.fields).id;
    if (client.thread) converse(team.dana, clientId, client.thread);
    return client.cases.flatMap((demoCase) => {
      const caseId = addCase(founder, { ...demoCase.fields, clientId }).id;
      captureWork(team, caseId, demoCase);
      planCase(team, caseId, demoCase.fields.title);
      return demoCase.invoices.map((invoice) => ({ ...invoice, caseId }));
    });
  });

  // Oldest first, so that the numbers follow the dates.
  invoices.sort((first, second) => second.daysAgo - first.daysAgo);
  for (const { caseId, paidOnlineDaysAgo, ...invoice } of invoices) {
    const invoiceId = bill(team.dana, caseId, invoice);
    if (paidOnlineDaysAgo) await payOnline(team.dana, stripe, invoiceId, paidOnlineDaysAgo);
  }
}

import { booksSetupSchema } from '@feenote/domain/api/accounting';
import type { Day } from '@feenote/domain/days';
import { completeConsent } from '@feenote/server/accounting/connection/connect-books';
import { beginConsent } from '@feenote/server/accounting/connection/consents';
import { confirmSetup } from '@feenote/server/accounting/setup/confirm-setup';
import { readSetupForm } from '@feenote/server/accounting/setup/setup-form';
import type { UserContext } from '@feenote/server/context';
import { getFirm } from '@feenote/server/firm/queries';

import type { DevServer } from '../dev-server.ts';

export async function syncWithQuickBooks(
  admin: UserContext,
  { app, books, runJobs }: DevServer,
  syncFrom: Day,
): Promise<void> {
  const { quickbooks } = books;
  quickbooks.nextConsent = [quickbooks.addCompany({ name: getFirm(admin).name })];
  const url = beginConsent(admin, 'quickbooks');
  const allowed = await app.inject({ method: 'POST', url, body: { answer: 'allow' } });
  await completeConsent(admin, new URL(String(allowed.headers.location)).searchParams);

  const { values } = await readSetupForm(admin);
  await confirmSetup(admin, booksSetupSchema.parse({ ...values, syncFrom }));
  await runJobs();
}

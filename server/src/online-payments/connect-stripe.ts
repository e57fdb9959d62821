import { logActivity } from '../activity/queries.ts';
import type { Parts, UserContext } from '../context.ts';
import type { Credentials } from './connection.ts';
import { leaveAccount } from './disconnect-stripe.ts';
import { inTurn } from '../jobs/in-turn.ts';
import { createSdk, getAccount, tryPermissions } from './stripe/calls.ts';
import { checkCanCharge } from './stripe/outcomes.ts';
import { keepProblem, StripeProblem } from './stripe/problem.ts';
import { addWebhook, removeWebhooks } from './stripe/webhooks.ts';
import { syncStripe } from './sync-stripe.ts';
import { brokenRule } from '../http/refusal.ts';
import { findConnection, saveConnection, saveRefusal } from '../integrations/queries.ts';

/** A refused key becomes the integration's error, unless that would spoil a connection it has. */
export function connectStripe(context: UserContext, apiKey: string): Promise<void> {
  return inTurn(context.firmId, async () => {
    try {
      await adoptKey(context, apiKey);
      await syncStripe(context);
    } catch (error) {
      const { message } = keepProblem(error);
      if (findConnection(context, 'payments')) throw brokenRule('apiKey', message);
      saveRefusal(context, 'payments', message);
    }
  });
}

async function adoptKey(context: UserContext, apiKey: string): Promise<void> {
  checkMode(context, apiKey);
  const sdk = createSdk(context, apiKey);
  const account = await getAccount(sdk);
  checkCanCharge(account);
  await tryPermissions(sdk);
  const webhook = await addWebhook(context, sdk);

  // An account has one id in both modes, though they share no payments.
  const accountId = `${account.id} ${modeOf(context)}`;
  const earlier = findConnection(context, 'payments');
  if (earlier && earlier.accountId !== accountId) await leaveAccount(context);
  save(
    context,
    { accountId, accountName: account.name },
    { apiKey, webhookSecret: webhook.secret },
  );
  // One that stays does no harm: its deliveries fail the signature check.
  await removeWebhooks(context, sdk, webhook.id).catch(keepProblem);
}

function save(
  context: UserContext,
  account: { accountId: string; accountName: string },
  credentials: Credentials,
): void {
  context.database.transaction(() => {
    saveConnection(context, {
      ...account,
      kind: 'payments',
      provider: 'stripe',
      testMode: context.stripe.testMode,
      credentials: context.vault.seal(credentials),
    });
    logActivity(context, 'connected', 'integration', 'payments');
  });
}

function checkMode(parts: Parts, apiKey: string): void {
  const mode = modeOf(parts);
  if (apiKey.startsWith(`rk_${mode}_`)) return;
  throw new StripeProblem(
    'blocked',
    `This server takes ${mode} keys only. Paste one that starts with rk_${mode}_.`,
  );
}

function modeOf({ stripe }: Parts): 'test' | 'live' {
  return stripe.testMode ? 'test' : 'live';
}

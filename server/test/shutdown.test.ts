import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';

import { newTime } from '@feenote/dev/testing/builders';
import { expect, test } from 'vitest';

import { productionFirm } from './production-firm.ts';

test('SIGTERM finishes a request under way, and then ends the server', async () => {
  const { caseId, headers, start } = await productionFirm();
  const { url, admin, stop } = await start();
  const push = await beginPush(url, headers);

  const exitCode = stop('SIGTERM');
  await expect.poll(() => takesCalls(admin), { timeout: 30_000 }).toBe(false);
  push.end(JSON.stringify({ changes: [newTime({ caseId })] }));
  const [reply] = await once(push, 'response');

  expect(await json(reply)).toMatchObject({ results: [{ outcome: 'saved' }] });
  expect(await exitCode).toBe(0);
});

/** A push whose body the server is waiting for, on a connection that stays open as a proxy's does. */
async function beginPush(url, headers) {
  const push = request(`${url}/sync`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(push, 'continue');
  return push;
}

async function takesCalls(admin) {
  const reply = await admin.get('/health').catch(() => null);
  return reply?.status === 200;
}

import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { accepted, newFirm as newFirmAt, visitor } from '@feenote/dev/testing/people';

const ROOT = path.join(__dirname, '../../..');

/** The real server, which runs for as long as a test file that imports this does. */
export const server = { url: '' };

let serverProcess;

beforeAll(async () => {
  serverProcess = fork('dev/testing/server-process.ts', {
    cwd: ROOT,
    execArgv: ['--import', 'tsx'],
  });
  [server.url] = await once(serverProcess, 'message');
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

/** Gives this file a server that keeps its data on disk. Call it inside a `describe`. */
export function withRestorableServer() {
  beforeAll(async () => {
    server.url = await tellServer('keepDataOnDisk');
  });
  afterAll(() => tellServer('stop'));
  return { backUp: () => tellServer('backUp'), restore: (backup) => tellServer('restore', backup) };
}

async function tellServer(command, argument) {
  serverProcess.send({ command, argument });
  const [answer] = await once(serverProcess, 'message');
  return answer;
}

export function setSwitches(switches) {
  return accepted(visitor(server.url).post('/dev/switches', switches));
}

export function advanceServerClock(advanceDays) {
  return accepted(visitor(server.url).post('/dev/clock', { advanceDays }));
}

export function newFirm() {
  return newFirmAt(server.url);
}

export function setDispute({ providerId }, action) {
  return accepted(visitor(server.url).post(`/dev/forms/stripe/payments/${providerId}`, { action }));
}

/** Pays an invoice on the dev page, as its bookkeeper would. No other may have the same balance. */
export async function payInBooks({ balance }) {
  const dollars = (balance / 100).toFixed(2);
  const page = await accepted(visitor(server.url).get('/dev'));
  const form = page.split('<form').find((html) => html.includes(`max="${dollars}"`));
  const [, action] = form.match(/action="(.+?)"/);
  const [, invoiceId] = form.match(/name="invoiceId" value="(.+?)"/);
  await accepted(visitor(server.url).post(action, { invoiceId, dollars }));
}

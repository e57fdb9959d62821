import { accepted, newFirm as newFirmAt, visitor } from '@feenote/dev/testing/people';

const host = visitor(process.env.SERVER_HOST_URL);

/** The real server. Each test file that imports this has one of its own. */
export const server = { url: '' };

beforeAll(() => startServer('/start'));
afterAll(() => tellHost('/stop'));

/** Gives this file a server that keeps its data on disk. Call it inside a `describe`. */
export function withRestorableServer() {
  beforeAll(async () => {
    await tellHost('/stop');
    await startServer('/start-restorable');
  });
  return {
    backUp: () => tellHost('/back-up'),
    restore: (backup) => tellHost('/restore', { backup }),
  };
}

async function startServer(command) {
  server.url = await tellHost(command);
}

function tellHost(command, fields) {
  return accepted(host.post(command, { url: server.url, ...fields }));
}

export function setSwitches(switches) {
  return accepted(visitor(server.url).post('/dev/switches', switches));
}

export function advanceServerClock(advanceDays) {
  return accepted(visitor(server.url).post('/dev/clock', { advanceDays }));
}

/** Does what is due now, and not at the server's next tick. */
export function runServerJobs() {
  return advanceServerClock(0);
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

import { connectBooks } from '@feenote/dev/testing/accounting';
import {
  addCase,
  addClient,
  addExpense,
  finalInvoice,
  logTime,
  pay,
} from '@feenote/dev/testing/builders';
import { accepted, newFirm, signIn } from '@feenote/dev/testing/people';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished } from 'vitest';

import {
  amountsPaidIn,
  enterCheck,
  problemsOf,
  statusOf,
  takingTime,
  withEachProvider,
} from './books-fixtures.ts';
import { waitMinutes } from './stripe-fixtures.ts';
import { temporaryDataFolder } from './temporary-folder.ts';
import { restartServer } from './test-server.ts';

const MONTHS = Number(process.env.BOOKS_MONTHS ?? 1);
const FATES = ['loseReply', 'loseReply', 'throttle', 'fail', ...Array(14).fill('pass')];

const companyOf = ({ server, provider }) => server.books[provider].companies()[0];

async function listOf(world, path, cursor) {
  const { items, nextCursor } = await accepted(world.admin.get(path, { params: { cursor } }));
  return nextCursor ? [...items, ...(await listOf(world, path, nextCursor))] : items;
}

function seededPicker(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
  return (choices) => choices[numbers.pop() % choices.length];
}

async function bill(world) {
  const { admin, pick } = world;
  const client = pick([null, ...(await listOf(world, '/clients'))]) ?? (await addClient(admin));
  const { id: caseId } = await addCase(admin, { clientId: client.id, hourlyRate: 35_000 });
  await logTime(admin, { caseId, minutes: pick(range(100, 200)) });
  await addExpense(admin, { caseId, quantity: pick(range(1, 90)), unitCost: 65.5 });
  await finalInvoice(admin, { caseId, discount: pick([0, 1_999]), taxPct: pick([0, 8.25, 10]) });
}

// Small amounts that all differ, so that nothing is in doubt or in excess, which needs a person.
async function payHere(world) {
  const invoice = world.pick(await listOf(world, '/invoices?status=unpaid'));
  if (invoice) await pay(world.admin, invoice, { amount: world.nextAmount++ });
}

async function payThere(world) {
  const invoice = world.pick(await listOf(world, '/invoices?status=partially_paid'));
  if (!invoice?.accountingRef) return;
  world.paidThere.add(invoice.id);
  world.checkIds.push(enterCheck(companyOf(world), invoice, { amount: world.nextAmount++ }));
}

async function deleteHere(world) {
  const payment = world.pick(await listOf(world, '/payments'));
  if (payment?.origin === 'manual') await world.admin.delete(`/payments/${payment.id}`);
}

function deleteThere(world) {
  if (world.checkIds.length > 1) companyOf(world).deletePayment(world.checkIds.shift());
}

async function voidHere(world) {
  const invoice = world.pick(await listOf(world, '/invoices?status=final'));
  if (!invoice || world.paidThere.has(invoice.id)) return;
  await accepted(world.admin.post(`/invoices/${invoice.id}/void`));
}

/** A month has thousands of commits and no power cut, so none need wait for the disk. */
async function startServer(dataFolder) {
  const server = await restartServer({ dataFolder });
  server.parts.database.run('PRAGMA synchronous = OFF');
  return server;
}

async function restart(world) {
  const now = world.server.clock.now();
  const { fate } = world.server.books[world.provider];
  await startServer(world.dataFolder);
  world.server.clock.moveTo(now);
  world.server.books[world.provider].fate = fate;
  world.admin = await signIn(world.server.url, world.admin);
}

const STEPS = [
  bill,
  bill,
  bill,
  payHere,
  payHere,
  payHere,
  payThere,
  payThere,
  deleteHere,
  deleteThere,
  voidHere,
  restart,
];

async function newWorld(provider, seed) {
  const dataFolder = temporaryDataFolder();
  const server = await startServer(dataFolder);
  const { admin } = await newFirm(server.url);
  const world = {
    provider,
    pick: seededPicker(seed),
    pickFate: seededPicker(-seed),
    dataFolder,
    server,
    admin,
    nextAmount: 1_001,
    checkIds: [],
    paidThere: new Set(),
  };
  onTestFinished(() => server.stopParts());
  await connectBooks(admin, provider);
  return world;
}

function dealFates(world, fates) {
  world.server.books[world.provider].fate = () => takingTime(world.server, world.pickFate(fates));
}

/** Each night outlasts the access token. */
async function liveDay(world) {
  world.server.clock.advanceDays(1);
  world.admin = await signIn(world.server.url, world.admin);
  dealFates(world, FATES);
  for (let step = 0; step < 4; step++) {
    await world.pick(STEPS)(world);
    await waitMinutes(world.server, 2);
  }
  // The night is skipped, so a renewal whose reply was lost gets the retry that it would have had.
  world.server.books[world.provider].fate = ({ subject }) =>
    subject === 'token' ? 'pass' : 'fail';
  await waitMinutes(world.server, 16);
}

withEachProvider((test) => {
  test.for(range(1, MONTHS + 1))(
    'after random month %d, the books hold each record once',
    async (seed, { provider }) => {
      const world = await newWorld(provider, seed);
      for (let day = 0; day < 30; day++) await liveDay(world);
      dealFates(world, ['pass']);
      for (let pull = 0; pull < 2; pull++) await waitMinutes(world.server, 16);

      const company = companyOf(world);
      const [clients, invoices, payments] = await Promise.all(
        ['/clients', '/invoices', '/payments'].map((path) => listOf(world, path)),
      );
      const standing = (each) =>
        `${each.number} ${each.isVoid ?? each.status === 'void'} ${each.balance}`;
      expect(await problemsOf(world.admin)).toEqual([]);
      expect(await statusOf(world.admin)).toMatchObject({ step: 'syncing', waitingCount: 0 });
      expect(company.customers()).toHaveLength(clients.length);
      expect(company.invoices().map(standing).sort()).toEqual(invoices.map(standing).sort());
      expect(amountsPaidIn(company).sort()).toEqual(payments.map(({ amount }) => amount).sort());
      expect(sumBy(company.invoices(), ({ balance }) => balance)).toBe(
        (await accepted(world.admin.get('/receivables'))).outstanding,
      );
    },
  );
});

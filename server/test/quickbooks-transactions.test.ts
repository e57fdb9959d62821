import { range } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { describe, expect } from 'vitest';

import {
  DAY,
  enterCheck,
  ourInvoice,
  ourPayment,
  sendInvoice,
  setUp,
  test,
} from './quickbooks-fixtures.ts';

/** Lets the bookkeeper act between the connector's read and its write. */
function beforeWrites(standIn, count, act) {
  let left = count;
  standIn.fate = ({ isWrite }) => {
    if (isWrite && left-- > 0) act();
    return 'pass';
  };
}

test('each invoice of a batch gets its own outcome, in order', async ({ books, company }) => {
  const customerId = company.addCustomer({ name: 'Acme' });
  company.addCreditMemo({ customerId, number: 'A', total: 100 });
  const invoices = ['A', 'B', 'C'].map((number) => ourInvoice({ customerId, number }));
  expect(await books.createInvoices(invoices, await setUp(books), newId())).toMatchObject([
    { details: { isTaken: true } },
    { number: 'B' },
    { number: 'C' },
  ]);
});

test('a replayed reply is never taken for another record’s', async ({ books }) => {
  const [invoice, mapping, requestId] = [await sendInvoice(books), await setUp(books), newId()];
  await books.createPayments([ourPayment(invoice)], mapping, requestId);
  const outcomes = await books.createPayments([ourPayment(invoice)], mapping, requestId);
  expect(outcomes).toMatchObject([{ needs: 'later' }]);
});

describe('a void with a stale SyncToken', () => {
  test('reads the invoice again and goes through', async ({ books, company, standIn }) => {
    const { id } = await sendInvoice(books);
    beforeWrites(standIn, 1, () => company.deletePayment(enterCheck(company, id, 100)));
    await books.voidInvoice(id);
    expect(await books.readInvoices([id])).toMatchObject([{ state: 'voided' }]);
  });

  test('waits if the invoice keeps changing', async ({ books, company, standIn }) => {
    const { id } = await sendInvoice(books);
    beforeWrites(standIn, 2, () => company.deletePayment(enterCheck(company, id, 100)));
    await expect(books.voidInvoice(id)).rejects.toMatchObject({ needs: 'later' });
  });

  test('stops if the change was a payment', async ({ books, company, standIn }) => {
    const { id } = await sendInvoice(books);
    beforeWrites(standIn, 1, () => enterCheck(company, id, 100));
    await expect(books.voidInvoice(id)).rejects.toMatchObject({ needs: 'person' });
    expect(company.invoices()).toMatchObject([{ isVoid: false }]);
  });
});

describe('a payment', () => {
  test('keeps a long reference whole in its memo', async ({ books, company }) => {
    const reference = 'pi_3Qx7Kp2Vx9Ld4Zs80Rw3Tj6H';
    const payment = ourPayment(await sendInvoice(books), { reference });
    await books.createPayments([payment], await setUp(books), newId());
    expect(company.rows('Payment')[0].PrivateNote).toContain(reference);
  });

  test('counts only as far as the invoice had room', async ({ books, company }) => {
    const { id } = await sendInvoice(books);
    enterCheck(company, id, 20_000);
    const payments = await books.readPayments(await books.readInvoices([id]));
    expect(payments).toMatchObject([{ amount: 18_000, date: DAY, marker: null }]);
  });

  test('that also pays another invoice is left to a person', async ({ books, company }) => {
    const first = await sendInvoice(books);
    const second = await sendInvoice(books, { customerId: first.customerId });
    const applied = [first, second].map(({ id }) => ({ invoiceId: id, amount: 100 }));
    const id = company.addPayment({ date: DAY, reference: '1001', applied });

    await expect(books.deletePayment(id)).rejects.toThrow('more than this invoice');
  });

  test('in a bank deposit is left to a person', async ({ books, company }) => {
    const id = enterCheck(company, (await sendInvoice(books)).id, 100);
    company.depositPayment(id);
    await expect(books.deletePayment(id)).rejects.toThrow('part of a bank deposit');
  });
});

describe('the list of changes', () => {
  test('names a deleted payment and its invoice', async ({ clock, books, company }) => {
    const { id } = await sendInvoice(books);
    const paymentId = enterCheck(company, id, 100);
    await sendInvoice(books);
    clock.advanceDays(0.01);
    const since = clock.now();
    company.deletePayment(paymentId);
    const changes = await books.listChanges(since, since);
    expect(changes).toEqual({ invoiceIds: [id], paymentIds: [paymentId] });
  });

  test('is not trusted once it is full', async ({ clock, books, company }) => {
    const since = clock.now();
    const customerId = company.addCustomer({ name: 'Acme' });
    for (const number of range(1_001))
      company.addInvoice({ customerId, number: `${number}`, total: 1 });
    expect(await books.listChanges(since, since)).toBeNull();
  });

  test('is not asked for past its reach', async ({ books }) => {
    expect(await books.listChanges(new Date('2026-01-01'), new Date('2026-01-31'))).toBeNull();
  });
});

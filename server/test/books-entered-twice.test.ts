import { pay, today } from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import {
  enterCheck,
  onNextWrite,
  problemsOf,
  reread,
  saying,
  withEachProvider,
} from './books-fixtures.ts';

const bothOwed = (amount) => ({ owedHere: amount, owedThere: amount, problems: [] });

withEachProvider((booksTest) => {
  const test = booksTest.extend('outcome', ({ admin, company, invoice }) => async () => ({
    owedHere: (await reread(admin, invoice)).balance,
    owedThere: company.invoices()[0].balance,
    problems: await problemsOf(admin),
  }));

  const afterOurs = test.extend(
    'checkId',
    { auto: true },
    async ({ admin, company, invoice, sync }) => {
      await pay(admin, invoice, { amount: 5_000 });
      await sync();
      const checkId = enterCheck(company, invoice, { amount: 5_000, date: plusDays(today(), 3) });
      await sync();
      return checkId;
    },
  );

  afterOurs('a check entered after ours went over is asked about', async ({ outcome }) => {
    expect(await outcome()).toMatchObject({
      owedHere: 14_800,
      problems: [{ reason: saying('deletes the copy'), remedies: ['same', 'different'] }],
    });
  });

  afterOurs(
    'if it is the same, only the bookkeeper’s stays in the books',
    async ({ company, checkId, answer, outcome }) => {
      await answer('same');

      expect(company.payments()).toMatchObject([{ id: checkId }]);
      expect(await outcome()).toEqual(bothOwed(14_800));
    },
  );

  afterOurs(
    'a lost reply to that deletion leaves no problem',
    async ({ standIn, sync, answer, outcome }) => {
      onNextWrite(standIn, 'payment', 'loseReply');

      await answer('same');
      await sync();

      expect(await outcome()).toEqual(bothOwed(14_800));
    },
  );

  afterOurs('if it is different, both count', async ({ answer, outcome }) => {
    await answer('different');

    expect(await outcome()).toEqual(bothOwed(9_800));
  });

  test('a check typed in after it came from the books counts once, if the same', async ({
    admin,
    company,
    invoice,
    sync,
    answer,
    outcome,
  }) => {
    enterCheck(company, invoice, { amount: 5_000 });
    await sync();
    await pay(admin, invoice, { amount: 5_000 });
    await sync();

    await answer('same');

    expect(await outcome()).toEqual(bothOwed(14_800));
  });

  test('next month’s installment is not asked about', async ({
    admin,
    company,
    invoice,
    sync,
    outcome,
  }) => {
    await pay(admin, invoice, { amount: 5_000 });
    await sync();
    enterCheck(company, invoice, { amount: 5_000, date: plusDays(today(), 30) });

    await sync();

    expect(await outcome()).toEqual(bothOwed(9_800));
  });

  test('a card that pays the other half is not asked about', async ({
    admin,
    company,
    invoice,
    sync,
    outcome,
  }) => {
    enterCheck(company, invoice, { amount: 9_900 });
    await sync();
    await connectStripe(admin);
    await payOnline(admin, invoice);

    await sync();

    expect(await outcome()).toEqual(bothOwed(0));
  });
});

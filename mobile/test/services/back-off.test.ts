import { setTimeout as sleep } from 'node:timers/promises';

import { addCase, newExpense, newReceiptUrl, photo } from '@feenote/dev/testing/builders';
import { waitFor } from '@testing-library/react-native';

import { blankRecord } from '@/storage/local-record';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn } from '../support/services';

test.each(['POST /sync', 'PUT'])(
  'a signal that loses only %s is not retried at once',
  async (lost) => {
    const { admin } = await newFirm();
    const { id, record } = newExpense({ caseId: (await addCase(admin)).id });
    const phone = await newPhone();
    const { account } = await signInOn(phone, admin);
    const isLost = (call) => call.startsWith(lost);
    phone.signal.fate = (call) => (isLost(call) ? 'loseRequest' : 'pass');

    const expense = blankRecord('expense', id);
    account.editor.save(expense, record);
    account.receipts.save(expense, { url: newReceiptUrl(expense), bytes: photo() });
    await waitFor(() => expect(phone.signal.requests.some(isLost)).toBe(true));
    await sleep(300);

    expect(phone.signal.requests.filter(isLost)).toHaveLength(1);
  },
);

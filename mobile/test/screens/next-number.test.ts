import { draftInvoice } from '@feenote/dev/testing/builders';

import { openAs } from '../support/app';
import { fill, see, tap, tapThrough } from '../support/gestures';
import { newFirm, withRestorableServer } from '../support/server';

describe('after a restore', () => {
  const { backUp, restore } = withRestorableServer();

  test('an admin confirms the next number, and then finalizes under it', async () => {
    const { admin } = await newFirm();
    await draftInvoice(admin);
    await restore(await backUp());
    await openAs(admin);
    await tapThrough('Invoices', 'Norvik Marine', 'Finalize');
    await see('Confirm the next invoice number first.');

    await tap('Confirm the next number');
    await fill('Next number', '12');
    await tap(/^Confirm$/);
    await see('The next invoice is INV-12');
    await tap('Finalize');

    await see('INV-12 is final');
  });
});

import { addCase, logTime } from '@feenote/dev/testing/builders';

import { launch, openAs, signInAs } from '../support/app';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';

/** Opens a form, fills it in, and waits for its button to close it. */
async function complete(opener, fields, button = 'Save') {
  await tap(opener);
  for (const [label, text] of Object.entries(fields)) await fill(label, text);
  await tap(button);
  await seeNo(button);
}

test('a new firm’s admin is led from the first sign-in to a first invoice', async () => {
  const { admin } = await newFirm();
  launch(await newPhone());
  await signInAs(admin);
  await complete('Fill in your letterhead', { Address: '12 Harbor Street' });
  await complete('Set your hourly rate', { 'Default rate': '240' });
  await tapThrough('More', 'Settings', 'Team');
  const colleague = { Name: 'Noor Haddad', 'E-mail': `noor.${admin.email}`, 'Default rate': '180' };
  await complete('Invite', colleague, 'Send invitation');
  await see('Invited by e-mail');
  await tap('Home');
  await complete('Add client', { Name: 'Norvik Marine' });
  await complete('Add case', { Title: 'Lease dispute', 'Matter number': '1014' });
  await tapThrough('Back', 'Back');
  await complete('Log your first time', { Minutes: '90', Description: 'Draft reply brief' });
  await tapThrough('Create your first invoice', 'Lease dispute', 'Finalize');

  await see('INV-1');
  await see('$360.00');
  await tap('Back');
  await seeNo('First steps');
});

test('time that was logged before any rate is pointed out, and can be repriced', async () => {
  const { admin } = await newFirm();
  await logTime(admin, { caseId: (await addCase(admin, { hourlyRate: null })).id, minutes: 30 });
  await openAs(admin);
  await complete('Some time would bill $0.00', { 'Hourly rate': '240' });

  await see('$120.00');
  await see('Create your first invoice');
});

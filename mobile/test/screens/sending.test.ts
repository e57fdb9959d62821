import { addClient, finalInvoice } from '@feenote/dev/testing/builders';
import { mailTo } from '@feenote/dev/testing/portal';
import { screen, waitFor } from '@testing-library/react-native';

import { openAt } from '../support/app';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm, runServerJobs, server } from '../support/server';

let admin, email, invoice;
beforeEach(async () => {
  ({ admin } = await newFirm());
  email = `${admin.id}@norvik.example`;
  invoice = await finalInvoice(admin, { clientId: (await addClient(admin, { email })).id });
});

const openInvoice = () => openAt(admin, `/(invoices)/invoices/${invoice.id}`);

async function openForm() {
  const phone = await openAt(admin, `/send-form?invoiceId=${invoice.id}`);
  await see('Attach');
  return phone;
}

async function openAfterSendingTo(to) {
  await admin.post(`/invoices/${invoice.id}/send`, { to });
  await runServerJobs();
  await openInvoice();
}

test('the form mails the admin’s own words to the client', async () => {
  await openInvoice();
  await tapThrough('Send', 'Send by e-mail');
  await fill('Message', 'As discussed today.');
  await tap('Send');
  await see(`${email} · INV-1.pdf`);

  expect(JSON.stringify(await mailTo(server.url, email))).toContain('As discussed today.');
});

describe('after the answer to a mail is lost', () => {
  beforeEach(async () => {
    const { signal } = await openForm();
    signal.befall(`POST /invoices/${invoice.id}/send`, 'loseReply');
    await tap('Send');
    await see('Online only. Connect and try again.');
    signal.fate = () => 'pass';
  });

  async function recipientsOnceSent() {
    await seeNo('Attach');
    const { sendings } = (await admin.get(`/invoices/${invoice.id}`)).data;
    return sendings.map(({ to }) => to);
  }

  test('sending it again mails it once', async () => {
    await tap('Send');

    expect(await recipientsOnceSent()).toEqual([email]);
  });

  test('a corrected address gets the mail too', async () => {
    await fill('To', 'accounts@norvik.example');
    await tap('Send');

    expect(await recipientsOnceSent()).toEqual(['accounts@norvik.example', email]);
  });
});

test('the form needs an attachment', async () => {
  await openForm();
  await tapThrough('PDF', 'Send');

  await see('Attach at least one file.');
});

test('a LEDES gap leads from the form to its repair', async () => {
  await openForm();
  await tapThrough('LEDES', 'Send');

  await seeNo('Attach');
  await see('Draft brief');
});

test('declining that repair keeps the message', async () => {
  const { device } = await openForm();
  device.confirm.mockResolvedValue(false);
  await fill('Message', 'As discussed today.');
  await tapThrough('LEDES', 'Send');
  await waitFor(() => expect(device.confirm).toHaveBeenCalled());

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('As discussed today.');
});

test('the invoice shows when and to whom it went', async () => {
  await openAfterSendingTo(email);

  await see(/^Sent \w+ \d+, \d+:\d+/);
  await see(`${email} · INV-1.pdf`);
});

test('a refused mail shows why, and leads back to the form', async () => {
  await openAfterSendingTo('ap@norvik.invalid');
  await tap('This address was refused. Check it and send again.');

  await see('Send INV-1');
});

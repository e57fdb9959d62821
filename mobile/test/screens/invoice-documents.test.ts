import { addCase, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { openAt } from '../support/app';
import { fill, goOffline, see, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

const UNPRINTABLE = 'شركة النور';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

async function openInvoice(fields) {
  const { id } = await finalInvoice(admin, fields);
  const { warning } = (await admin.get(`/invoices/${id}/preview`)).data;
  const phone = await openAt(admin, `/(invoices)/invoices/${id}`);
  return { ...phone, warning };
}

/** The file's name, and the bytes that tell its type. */
async function fileHandedTo(receiver) {
  await waitFor(() => expect(receiver).toHaveBeenCalled());
  const [{ name, bytes }] = receiver.mock.lastCall;
  return [name, String.fromCharCode(...bytes.slice(0, 2))];
}

async function previewedHtml() {
  return (await screen.findByLabelText('The invoice')).props.html;
}

test.each([
  ['Export', 'PDF', ['INV-1.pdf', '%P']],
  ['Export', 'Word', ['INV-1.docx', 'PK']],
  ['Send', 'Share PDF', ['INV-1.pdf', '%P']],
])('%s > %s shares a file named for the invoice', async (tile, row, file) => {
  const { device } = await openInvoice();
  await tapThrough(tile, row);

  expect(await fileHandedTo(device.shareFile)).toEqual(file);
});

test('the preview prints the invoice’s PDF', async () => {
  const { device } = await openInvoice();
  await tapThrough('Preview', 'Print');

  expect(await fileHandedTo(device.printPdf)).toEqual(['INV-1.pdf', '%P']);
});

test('printing with no signal says so', async () => {
  const phone = await openInvoice();
  await tap('Preview');
  await see('Print');
  await goOffline(phone);
  await tap('Print');

  await see('Online only. Connect and try again.');
});

describe('characters that the PDF cannot print', () => {
  test.each([
    ['above the preview', ['Preview']],
    ['in the mail form', ['Send', 'Send by e-mail']],
  ])('are named %s', async (_, way) => {
    const { warning } = await openInvoice({ notes: UNPRINTABLE });
    await tapThrough(...way);

    await see(warning);
  });

  test('stop an export unless the admin agrees', async () => {
    const { device, warning } = await openInvoice({ notes: UNPRINTABLE });
    device.confirm.mockResolvedValue(false);
    await tapThrough('Export', 'PDF');
    await waitFor(() => expect(device.confirm.mock.lastCall[0].message).toBe(warning));

    expect(device.shareFile).not.toHaveBeenCalled();
  });
});

describe('the builder’s preview', () => {
  let device;
  beforeEach(async () => {
    const { id: caseId } = await addCase(admin);
    await logTime(admin, { caseId });
    ({ device } = await openAt(admin, `/invoice-builder?caseId=${caseId}`));
    await fill('Notes', 'With our thanks');
    await tap('Preview');
  });

  test('shows what was typed, and saves nothing', async () => {
    expect(await previewedHtml()).toContain('With our thanks');
    expect((await admin.get('/invoices')).data.items).toEqual([]);
  });

  test('closes onto the form as it was', async () => {
    await see('Print');
    await tap('Close');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('With our thanks');
  });

  test('prints the unsaved draft', async () => {
    await tap('Print');

    expect(await fileHandedTo(device.printPdf)).toEqual(['Draft-invoice.pdf', '%P']);
  });
});

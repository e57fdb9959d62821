import { expect } from 'vitest';

import { ourCustomer, test } from './xero-fixtures.ts';

async function contactInXero(api, id) {
  return (await api.get(`/Contacts/${id}`)).data.Contacts[0];
}

test.for(["O'Brien & Sons", 'O’Neil', 'Robert "Bob" Lee', 'A+ Legal', 'In re: 100% \\ Smith'])(
  'the contact %s is found by name',
  async (name, { books, company }) => {
    const id = company.addCustomer({ name });
    expect(await books.findCustomers(ourCustomer({ name }))).toMatchObject([{ id, name }]);
  },
);

test('a name matches in any letter case, but only whole', async ({ books, company }) => {
  const id = company.addCustomer({ name: 'ACME llc' });
  company.addCustomer({ name: 'Acme LLC Holdings' });
  expect(await books.findCustomers(ourCustomer({ name: 'Acme LLC' }))).toMatchObject([{ id }]);
});

test('angle brackets and repeated spaces are changed to what Xero takes', async ({ books }) => {
  const name = 'Acme  <West>';
  await books.createCustomer(ourCustomer({ name }), 'request');
  expect(await books.findCustomers(ourCustomer({ name }))).toMatchObject([{ name: 'Acme (West)' }]);
});

test('our contact is found after it is renamed and archived', async ({ books, api }) => {
  const customer = ourCustomer();
  const { id } = await books.createCustomer(customer, 'request');
  await api.post(`/Contacts/${id}`, { Name: 'Old client', ContactStatus: 'ARCHIVED' });
  expect(await books.findMarkedCustomer(customer.marker)).toMatchObject({ id });
});

test('a supplier is no match, but its name is taken', async ({ books, company }) => {
  company.addVendor('Acme LLC');
  expect(await books.findCustomers(ourCustomer())).toEqual([]);
  await expect(books.createCustomer(ourCustomer(), 'request')).rejects.toMatchObject({
    details: { isTaken: true },
  });
});

test('an e-mail address that Xero would refuse is left out', async ({ books }) => {
  const made = await books.createCustomer(ourCustomer({ email: 'jörg@acme.example' }), 'request');
  expect(made).toMatchObject({ name: 'Acme LLC', email: null });
});

test('a long address is kept whole in four lines', async ({ books, api }) => {
  const address = 'Accounts\nSuite 4\n1 Main St\nAustin\nTX';
  const { id } = await books.createCustomer(ourCustomer({ address }), 'request');
  expect((await contactInXero(api, id)).Addresses).toMatchObject([
    { AddressType: 'POBOX', AddressLine1: 'Accounts', AddressLine4: 'Austin, TX' },
  ]);
});

test('an update keeps what others entered', async ({ books, api, customerId }) => {
  const theirs = { ContactNumber: 'crm-17', EmailAddress: 'pay@acme.example' };
  await api.post(`/Contacts/${customerId}`, theirs);
  await books.updateCustomer(customerId, ourCustomer({ name: 'Acme Inc' }));
  expect(await contactInXero(api, customerId)).toMatchObject({ ...theirs, Name: 'Acme Inc' });
});

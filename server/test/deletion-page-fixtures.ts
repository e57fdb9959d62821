import { randomUUID } from 'node:crypto';

import { addClient } from '@feenote/dev/testing/builders';

import { test as portalTest } from './portal-fixtures.ts';

// The page counts each address's requests across tests, so every test has new addresses.
export const test = portalTest
  .extend('client', ({ admin }) => addClient(admin, { email: `${randomUUID()}@norvik.example` }))
  .extend('stranger', () => `${randomUUID()}@elsewhere.example`);

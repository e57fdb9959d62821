import {
  firmBasicsSchema,
  firmChangesSchema,
  firmChoicesSchema,
  firmSchema,
  nextNumberSchema,
  numberingSchema,
} from '@feenote/domain/api/firm';
import { z } from 'zod';

import { editFirm } from './edit-firm.ts';
import { firmChoices } from './firm-choices.ts';
import { confirmNextNumber, getNumbering } from './numbering.ts';
import { getFirm } from './queries.ts';
import { adminOnly } from '../accounts/guards.ts';
import type { Routes } from '../http/routes.ts';

export function firmRoutes(routes: Routes): void {
  routes.get('/firm', {
    schema: {
      summary: 'Read the firm’s settings or, as a timekeeper, its basics',
      response: { 200: z.union([firmSchema, firmBasicsSchema]) },
    },
    handler: ({ caller }) => {
      const firm = getFirm(caller);
      return caller.user.role === 'admin' ? firm : firmBasicsSchema.parse(firm);
    },
  });

  routes.patch('/firm', {
    onRequest: adminOnly,
    schema: {
      summary: 'Change the firm’s settings',
      body: firmChangesSchema,
      response: { 200: firmSchema },
    },
    handler: ({ caller, body }) => editFirm(caller, body),
  });

  routes.get('/firm/numbering', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read the next invoice number, and whether a restore left it unconfirmed',
      response: { 200: numberingSchema },
    },
    handler: ({ caller }) => getNumbering(caller),
  });

  routes.post('/firm/numbering', {
    onRequest: adminOnly,
    schema: {
      summary: 'Confirm the next invoice number, or a higher one',
      body: nextNumberSchema,
      response: { 200: numberingSchema },
    },
    handler: ({ caller, body }) => confirmNextNumber(caller, body),
  });

  routes.get('/firm/choices', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the currencies and time zones that a firm can have',
      response: { 200: firmChoicesSchema },
    },
    handler: () => firmChoices,
  });
}

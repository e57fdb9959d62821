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
    schema: { response: { 200: z.union([firmSchema, firmBasicsSchema]) } },
    handler: ({ caller }) => {
      const firm = getFirm(caller);
      return caller.user.role === 'admin' ? firm : firmBasicsSchema.parse(firm);
    },
  });

  routes.patch('/firm', {
    onRequest: adminOnly,
    schema: { body: firmChangesSchema, response: { 200: firmSchema } },
    handler: ({ caller, body }) => editFirm(caller, body),
  });

  routes.get('/firm/numbering', {
    onRequest: adminOnly,
    schema: { response: { 200: numberingSchema } },
    handler: ({ caller }) => getNumbering(caller),
  });

  routes.post('/firm/numbering', {
    onRequest: adminOnly,
    schema: { body: nextNumberSchema, response: { 200: numberingSchema } },
    handler: ({ caller, body }) => confirmNextNumber(caller, body),
  });

  routes.get('/firm/choices', {
    onRequest: adminOnly,
    schema: { response: { 200: firmChoicesSchema } },
    handler: () => firmChoices,
  });
}

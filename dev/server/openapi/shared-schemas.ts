import { accountingSchema } from '@feenote/domain/api/accounting';
import { memberSchema, profileSchema, userSchema } from '@feenote/domain/api/accounts';
import { caseBasicsSchema, caseSchema } from '@feenote/domain/api/cases';
import { clientBasicsSchema, clientSchema } from '@feenote/domain/api/clients';
import { deletionRequestSchema } from '@feenote/domain/api/deletion';
import {
  expenseFieldsSchema,
  expenseSchema,
  timeEntryFieldsSchema,
  timeEntrySchema,
} from '@feenote/domain/api/entries';
import { errorSchema } from '@feenote/domain/api/errors';
import { eventFieldsSchema, eventSchema } from '@feenote/domain/api/events';
import { firmBasicsSchema, firmSchema } from '@feenote/domain/api/firm';
import { integrationSchema } from '@feenote/domain/api/integrations';
import { invoiceSchema, sendingSchema } from '@feenote/domain/api/invoices';
import { messageSchema } from '@feenote/domain/api/messages';
import { paymentSchema } from '@feenote/domain/api/payments';
import { sentFieldsSchema } from '@feenote/domain/api/sync';
import { taskFieldsSchema, taskSchema } from '@feenote/domain/api/tasks';
import { daySchema, idSchema } from '@feenote/domain/api/values';
import { z } from 'zod';

const SCHEMAS = {
  Accounting: accountingSchema,
  Case: caseSchema,
  CaseBasics: caseBasicsSchema,
  Client: clientSchema,
  ClientBasics: clientBasicsSchema,
  Day: daySchema,
  DeletionRequest: deletionRequestSchema,
  Error: errorSchema,
  Event: eventSchema,
  Expense: expenseSchema,
  Firm: firmSchema,
  FirmBasics: firmBasicsSchema,
  Id: idSchema,
  Integration: integrationSchema,
  Invoice: invoiceSchema,
  Member: memberSchema,
  Message: messageSchema,
  Payment: paymentSchema,
  Profile: profileSchema,
  Sending: sendingSchema,
  Task: taskSchema,
  TimeEntry: timeEntrySchema,
  User: userSchema,
};

const SENT_FIELDS = {
  TimeEntryFields: timeEntryFieldsSchema,
  ExpenseFields: expenseFieldsSchema,
  TaskFields: taskFieldsSchema,
  EventFields: eventFieldsSchema,
};

/** The schemas that several routes use, which the document gives once and refers to by name. */
export const sharedSchemas = z.registry<{ id?: string; anyOf?: object[] }>();
for (const [id, schema] of Object.entries({ ...SCHEMAS, ...SENT_FIELDS })) {
  sharedSchemas.add(schema, { id });
}

// A push's own schema takes any record, which would not tell a reader what to send.
sharedSchemas.add(sentFieldsSchema, {
  anyOf: Object.keys(SENT_FIELDS).map((id) => ({ $ref: `#/components/schemas/${id}Input` })),
});

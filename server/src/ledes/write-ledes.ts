import { LEDES_ID_LENGTH } from '@feenote/domain/api/ledes';
import type { Day } from '@feenote/domain/days';

import { writeMoney } from './figures.ts';
import { type Item, listItems } from './items.ts';
import type { LedesSource } from './source.ts';
import { plainDescription, plainText, surnameFirst } from './text.ts';
import type { Timekeeper } from './timekeepers.ts';
import { inSteps } from '../jobs/in-steps.ts';

interface Issue {
  number: string;
  issueDate: Day;
}

interface Row extends LedesSource, Issue {
  item: Item;
  position: number;
  person: Timekeeper | undefined;
}

/** The 24 fields of LEDES 1998B, in order. */
const FIELDS: Record<string, (row: Row) => string | null | undefined> = {
  INVOICE_DATE: ({ issueDate }) => writeDay(issueDate),
  // A number can never change, so an unusual prefix is rewritten, and cut before the digits are.
  INVOICE_NUMBER: ({ number }) => plainText(number).slice(-LEDES_ID_LENGTH),
  CLIENT_ID: ({ client }) => client.code,
  LAW_FIRM_MATTER_ID: ({ matter }) => matter.matterNo,
  INVOICE_TOTAL: ({ invoice, firm }) => writeMoney(invoice.total, firm.currency),
  BILLING_START_DATE: ({ invoice }) => writeDay(invoice.periodStart),
  BILLING_END_DATE: ({ invoice }) => writeDay(invoice.periodEnd),
  INVOICE_DESCRIPTION: ({ matter }) => plainDescription(matter.title),
  LINE_ITEM_NUMBER: ({ position }) => String(position),
  'EXP/FEE/INV_ADJ_TYPE': ({ item }) => item.type,
  LINE_ITEM_NUMBER_OF_UNITS: ({ item }) => item.units,
  LINE_ITEM_ADJUSTMENT_AMOUNT: ({ item }) => item.adjustment,
  LINE_ITEM_TOTAL: ({ item }) => item.total,
  LINE_ITEM_DATE: ({ item }) => writeDay(item.date),
  LINE_ITEM_TASK_CODE: ({ item }) => item.taskCode,
  LINE_ITEM_EXPENSE_CODE: ({ item }) => item.expenseCode,
  LINE_ITEM_ACTIVITY_CODE: ({ item }) => item.activityCode,
  TIMEKEEPER_ID: ({ person }) => person?.timekeeperId,
  LINE_ITEM_DESCRIPTION: ({ item }) => plainDescription(item.description),
  LAW_FIRM_ID: ({ firm }) => firm.ledesFirmId,
  LINE_ITEM_UNIT_COST: ({ item }) => item.unitCost,
  TIMEKEEPER_NAME: ({ item }) => item.timekeeper && surnameFirst(item.timekeeper),
  TIMEKEEPER_CLASSIFICATION: ({ person }) => person?.timekeeperTitle,
  // Some receivers refuse a blank, even where the client issues no id.
  CLIENT_MATTER_ID: ({ matter }) => matter.clientMatterId ?? matter.matterNo,
};

export async function writeLedes(source: LedesSource, issue: Issue): Promise<string> {
  const issued = { ...source, ...issue };
  const rows = await inSteps(await listItems(source), (items, start) =>
    items.map((item, index) => writeItem(issued, item, start + index + 1)),
  );
  return [writeLine(['LEDES1998B']), writeLine(Object.keys(FIELDS)), ...rows.flat()].join('');
}

function writeItem(issued: LedesSource & Issue, item: Item, position: number): string {
  const person = item.userId ? issued.timekeepers.get(item.userId) : undefined;
  const row = { item, position, person, ...issued };
  return writeLine(Object.values(FIELDS).map((valueIn) => valueIn(row) ?? ''));
}

function writeLine(fields: string[]): string {
  return `${fields.join('|')}[]\r\n`;
}

function writeDay(day: Day): string {
  return day.replaceAll('-', '');
}

import { addEvent, newEvent } from '@feenote/dev/testing/agenda';
import { addCase } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const MARCH = { from: '2020-03-01', to: '2020-03-31' };

const list = (person, params) => accepted(person.get('/events', { params }));
const days = (start, end = start) => ({ allDay: true, start, end });

test.for([
  ['on its first day', days('2020-03-01')],
  ['on its last day', days('2020-03-31')],
  ['that began a week before', days('2020-02-23', '2020-03-01')],
  ['that spans the year', days('2020-01-01', '2020-12-31')],
  ['as it begins in the earliest time zone', { start: '2020-03-01T00:00:00+14:00' }],
  ['as it ends in the latest time zone', { start: '2020-03-31T23:59:00-12:00' }],
])('a month holds an event %s', async ([, fields], { admin }) => {
  const event = await addEvent(admin, fields);

  expect((await list(admin, MARCH)).items).toEqual([event]);
});

test('a month leaves out what is over a day away', async ({ admin }) => {
  await addEvent(admin, days('2020-01-01', '2020-02-28'));
  await addEvent(admin, days('2020-04-02'));

  expect((await list(admin, MARCH)).items).toEqual([]);
});

test('the list holds only what this person sees', async ({
  admin,
  timekeeper,
  otherFirm,
  caseId,
}) => {
  const seen = [await addEvent(admin), await addEvent(timekeeper, { caseId })];
  await addEvent(timekeeper);

  expect((await list(admin)).items).toEqual(seen);
  expect((await list(otherFirm.admin, { caseId })).items).toEqual([]);
});

test('a case’s events come earliest first', async ({ admin, caseId }) => {
  const later = await addEvent(admin, { caseId, ...days('2020-03-02') });
  const earlier = await addEvent(admin, { caseId, ...days('2020-03-01', '2020-06-01') });
  await addEvent(admin, { caseId: (await addCase(admin)).id });

  expect((await list(admin, { caseId })).items).toEqual([earlier, later]);
});

test('pages give each event once', async ({ admin }) => {
  const changes = Array.from({ length: 230 }, () => newEvent(days('2020-03-09')));
  await admin.post('/sync', { changes });
  const first = await list(admin, MARCH);
  const second = await list(admin, { ...MARCH, cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    changes.map(({ id }) => id),
  );
});

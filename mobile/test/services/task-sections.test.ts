import { taskSections } from '@/features/tasks/task-sections';

const OPEN = { dueDate: null, priority: 'normal', done: false, doneAt: null, local: {} };

function listed(tasks) {
  const summaries = Object.entries(tasks).map(([id, fields]) => ({ ...OPEN, id, ...fields }));
  return taskSections(summaries, '2027-01-07').flatMap(({ title, items }) =>
    items.map(({ id }) => ({ id, title })),
  );
}

const orderOf = (tasks) => listed(tasks).map(({ id }) => id);

test.each([
  [{ dueDate: '2027-01-06' }, 'Overdue'],
  [{ dueDate: '2027-01-07' }, 'Today'],
  [{ dueDate: '2027-01-08' }, 'Upcoming'],
  [{ dueDate: null }, 'Upcoming'],
  [{ dueDate: '2027-01-06', done: true }, 'Done'],
  [{ done: true, local: { setback: {} } }, 'Needs your decision'],
])('%j stands under %s', (task, title) => {
  expect(listed({ task })).toMatchObject([{ title }]);
});

test('open tasks go by date, then by priority, with the undated last', () => {
  const tasks = {
    undated: { priority: 'high' },
    later: { dueDate: '2027-02-01' },
    soon: { dueDate: '2027-01-08' },
    urgent: { dueDate: '2027-01-08', priority: 'high' },
  };

  expect(orderOf(tasks)).toEqual(['urgent', 'soon', 'later', 'undated']);
});

test('the task done last comes first, sent or not', () => {
  const tasks = {
    monday: { done: true, doneAt: '2027-01-04T09:00:00.000Z' },
    unsent: { done: true },
    tuesday: { done: true, doneAt: '2027-01-05T09:00:00.000Z' },
  };

  expect(orderOf(tasks)).toEqual(['unsent', 'tuesday', 'monday']);
});

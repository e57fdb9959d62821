import { addTask } from '@feenote/dev/testing/agenda';
import { addCase, editEntry, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { editMember } from '@feenote/dev/testing/team';
import { screen, waitFor } from '@testing-library/react-native';

import { openAt } from '../support/app';
import {
  fill,
  goOffline,
  goOnline,
  pickDay,
  see,
  seeNo,
  tap,
  tapThrough,
} from '../support/gestures';
import { newFirm } from '../support/server';

let admin, timekeeper, matter;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  matter = await addCase(admin);
  await timekeeper.patch('/me', { name: 'Omar Haddad' });
});

async function open(location = '/(more)/tasks') {
  const phone = await openAt(admin, location);
  await see('Tasks');
  return phone;
}

function expectOnServer(fields) {
  return waitFor(async () => {
    const { changes } = await accepted(admin.get('/sync'));
    expect(changes.filter(({ kind }) => kind === 'task')).toMatchObject([{ record: fields }]);
  });
}

test('a task made offline is Pending, and arrives whole', async () => {
  const phone = await open();
  await goOffline(phone);
  await tap('Add task');
  await fill('Title', 'Serve notice');
  await pickDay('Due date', '2040-03-01');
  await tapThrough(
    'Case',
    matter.title,
    'Assigned to',
    'Omar Haddad',
    'High',
    'Save',
    'Everyone’s',
  );
  await see('Pending');

  await goOnline(phone);
  await expectOnServer({
    title: 'Serve notice',
    caseId: matter.id,
    assigneeId: timekeeper.id,
    dueDate: '2040-03-01',
    priority: 'high',
  });
});

test('a task needs a title', async () => {
  await open('/(more)/more');
  await tapThrough('Tasks', 'Add task', 'Save');

  await see('Say what needs doing.');
});

test('the case and the due date can be cleared', async () => {
  await addTask(admin, { caseId: matter.id, dueDate: today() });
  await open();
  await tapThrough('File reply brief', 'Case', 'No case', 'No date', 'Save');

  await see('Upcoming');
  await expectOnServer({ caseId: null, dueDate: null });
});

test('a tick can be undone, also after it has reached the server', async () => {
  await addTask(admin);
  await open();
  await tap('Done: File reply brief');
  expect(screen.getByRole('checkbox')).toBeChecked();
  await expectOnServer({ done: true });

  await tap('Undo');
  await expectOnServer({ done: false });
});

test('a colleague’s task shows only among everyone’s', async () => {
  await addTask(timekeeper, { caseId: matter.id });
  await open();
  await see('No tasks for you');

  await tap('Everyone’s');
  await see('Omar Haddad');
});

test('a long list is searched by title and case', async () => {
  await Promise.all(Array.from({ length: 12 }, () => addTask(admin)));
  await addTask(admin, { title: 'Call Müller', caseId: matter.id });
  await open();
  await fill('Search tasks', 'muller lease');

  await seeNo('File reply brief');
  await see('Call Müller');
});

test('a conflict shows both versions, and "Keep mine" settles it', async () => {
  const task = await addTask(admin);
  const phone = await open();
  await goOffline(phone);
  await editEntry(admin, task, { priority: 'high' });
  await tap('Done: File reply brief');
  await goOnline(phone);
  await tap('Conflict');
  await see('High priority');

  await tap('Keep mine');
  await expectOnServer({ done: true, priority: 'normal' });
});

test('a refused task for a colleague stays in sight, with its reason', async () => {
  await open();
  await tapThrough('Add task', 'Assigned to', 'Omar Haddad');
  await fill('Title', 'Serve notice');
  await editMember(admin, timekeeper, { active: false });
  await tapThrough('Save', 'Not accepted');

  await see(/not in the team/);
});

test('a task added on a case is listed there', async () => {
  await open(`/(more)/cases/${matter.id}`);
  await tapThrough('Tasks', 'Add task');
  await fill('Title', 'Serve notice');
  await tap('Save');

  await see('Serve notice');
});

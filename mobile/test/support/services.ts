import { newExpense, newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expenseFieldsSchema, timeEntryFieldsSchema } from '@feenote/domain/api/entries';
import { omit } from 'es-toolkit/object';
import { v7 as newId } from 'uuid';

import { Session } from '@/services/session/session';
import { blankRecord, shownFields, syncStateOf } from '@/storage/local-record';

const sessions = [];
afterEach(() => sessions.splice(0).forEach((session) => session.close()));

/** The app's services without its screens, as they are after a launch. */
export async function startSession(phone) {
  const session = new Session(phone.device);
  sessions.push(session);
  await session.restore();
  return session;
}

/** Signs in on the phone, and waits for the first sync. */
export async function signInOn(phone, { email, password }) {
  const session = await startSession(phone);
  await session.signIn({ email, password });
  const { account } = session.state.getState();
  await account.sync.now();
  return { session, account };
}

/** Kills the app and launches it again. Returns its account, if it is still signed in. */
export async function relaunch(phone) {
  sessions
    .filter((session) => session.device === phone.device)
    .forEach((session) => session.close());
  return (await startSession(phone)).state.getState().account;
}

/** What a form of this kind would save. */
export function fieldsOf(kind, fields) {
  return kind === 'timeEntry'
    ? timeEntryFieldsSchema.parse(newTime(fields).record)
    : expenseFieldsSchema.parse(newExpense(fields).record);
}

/** One entry on one phone. A save is based on the version given, or else the one now stored. */
export function entryOn({ records, editor }, id, kind = 'timeEntry') {
  const stored = () => records.editable[kind].get(id) ?? blankRecord(kind, id);
  return {
    id,
    stored,
    state: () => syncStateOf(stored()),
    shown: () => shownFields(stored()),
    save: (fields, opened = stored()) =>
      editor.save(opened, fieldsOf(kind, { ...shownFields(opened), ...fields })),
    remove: () => editor.save(stored(), null),
  };
}

/** Saves a new entry on the phone. */
export function capture(account, fields, kind = 'timeEntry') {
  const entry = entryOn(account, newId(), kind);
  entry.save(fields);
  return entry;
}

export async function entriesOnServer(admin, caseId) {
  const { timeEntries, expenses } = await accepted(admin.get(`/cases/${caseId}/unbilled`));
  return [...timeEntries, ...expenses].map((entry) => omit(entry, ['draftIds']));
}

import { eventFieldsSchema } from '@feenote/domain/api/events';
import { taskFieldsSchema } from '@feenote/domain/api/tasks';
import axios from 'axios';
import { addDays } from 'date-fns/addDays';

import { newId } from '@/services/ids';
import { blankRecord, latestFields, serverRecord, shownFields } from '@/storage/local-record';
import { listEditable } from '@/storage/records';

import { createWire } from './wire';
import { wordingOf } from './witness';
import { fieldsOf, startSession } from '../services';

/** A person with one phone, doing through the real services what the screens would. */
export class Actor {
  clockErrorInDays = 0;
  /** The record as it was when the form now on the screen opened. */
  form = null;

  constructor(name, { person, phone }, history) {
    const { witness } = history;
    Object.assign(this, { name, person, phone, history, witness });
    this.wire = createWire((changes, results) => witness.notePush(changes, results));
  }

  get account() {
    return this.session.state.getState().account;
  }

  /** Everything that this phone holds, in the order that it was first written. */
  get records() {
    const held = listEditable(this.account.records);
    const ids = new Set(this.witness.edits.map((edit) => edit.id));
    return [...ids].flatMap((id) => held.filter((local) => local.id === id));
  }

  /** Both phones run in one process, so its clock shows the time of whichever is acting. */
  takeTurn() {
    jest.setSystemTime(addDays(jest.getRealSystemTime(), this.clockErrorInDays));
  }

  setClock(errorInDays) {
    this.clockErrorInDays = errorInDays;
    this.takeTurn();
  }

  async restart() {
    this.session?.close();
    this.form = null;
    await this.wire.lose();
    // The session makes its HTTP client as it starts, from these defaults.
    const adapter = jest.replaceProperty(axios.defaults, 'adapter', this.wire.adapter);
    this.session = await startSession(this.phone);
    adapter.restore();
  }

  /** Meets the end of the session and signs in. The sync that follows is left on the wire. */
  async signInAgain() {
    this.takeTurn();
    this.form = null;
    await this.sync();
    const { email, password } = this.person;
    let hasSettled = false;
    const signingIn = this.session.signIn({ email, password }).finally(() => (hasSettled = true));
    while (!hasSettled) await this.wire.carry();
    await signingIn;
  }

  sync() {
    this.phone.bringToFront();
    return this.wire.carryAll();
  }

  add(choice) {
    this.form = blankRecord(choose(this.history.stage.kinds, choice), newId(this.phone.device));
    this.submit({ isDelete: false });
  }

  open(choice) {
    this.form ??= choose(this.records.filter(shownFields), choice);
  }

  submit({ isDelete }) {
    const { form } = this;
    if (!form) return;
    const edit = { id: form.id, author: this.name, replaces: wordingsIn(form), isDelete };
    const wording = this.witness.noteEdit(edit);
    const fields = isDelete ? null : this.fieldsSaying(wording, form.kind);
    this.account.editor.save(form, fields);
    this.form = null;
  }

  fieldsSaying(wording, kind) {
    const { caseId } = this.history;
    const { date } = this.history.stage;
    const shared = { caseId, title: wording };
    if (kind === 'task') return taskFieldsSchema.parse({ ...shared, assigneeId: this.person.id });
    if (kind === 'event') {
      return eventFieldsSchema.parse({ ...shared, allDay: true, start: date, end: date });
    }
    return fieldsOf(kind, { caseId, date, description: wording });
  }

  /** Answers each conflict and refusal on this phone. */
  decide({ keepsMine }) {
    for (const local of this.records.filter((entry) => entry.setback)) {
      if (keepsMine) this.keepMine(local);
      else this.keepServer(local);
    }
  }

  keepMine(local) {
    // Trying a refused change again shows the person no other version.
    if (local.setback.outcome === 'conflict') {
      this.witness.noteKeepMine(this.unsentIn(local), wordingOf(serverRecord(local)));
    }
    this.account.editor.keepMine(local);
  }

  keepServer(local) {
    this.witness.noteDiscard(this.unsentIn(local));
    this.account.editor.keepServer(local);
  }

  unsentIn(local) {
    return { id: local.id, wording: wordingOf(latestFields(local)), holder: this.name };
  }
}

/** A form on a delete that the server did not take replaces that delete too. */
function wordingsIn(form) {
  const shown = shownFields(form);
  if (!shown) return [];
  return latestFields(form) ? [wordingOf(shown)] : [wordingOf(shown), null];
}

export function choose(options, choice) {
  return options[choice % options.length];
}

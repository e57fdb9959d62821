import axios from 'axios';
import { addDays } from 'date-fns/addDays';

import { newId } from '@/services/ids';
import { blankRecord, latestFields, serverRecord, shownFields } from '@/storage/local-record';

import { createWire } from './wire';
import { fieldsOf, startSession } from '../services';

/** A person with one phone, doing through the real services what the screens would. */
export class Actor {
  clockErrorInDays = 0;
  /** The record as it was when the form now on the screen opened. */
  form = null;

  constructor(name, phone, { witness, caseId, date }) {
    Object.assign(this, { name, phone, witness, caseId, date });
    this.wire = createWire((push, reply) => witness.notePush(push, reply));
  }

  get account() {
    return this.session.state.getState().account;
  }

  /** Everything that this phone holds, in the order that it was first written. */
  get entries() {
    const { timeEntry, expense } = this.account.records.editable;
    const ids = new Set(this.witness.edits.map((edit) => edit.id));
    return [...ids].flatMap((id) => timeEntry.get(id) ?? expense.get(id) ?? []);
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

  sync() {
    this.phone.bringToFront();
    return this.wire.carryAll();
  }

  add(kind) {
    this.form = blankRecord(kind, newId(this.phone.device));
    this.submit({ isDelete: false });
  }

  open(choice) {
    this.form ??= choose(this.entries.filter(shownFields), choice);
  }

  submit({ isDelete }) {
    const { form, caseId, date } = this;
    if (!form) return;
    const edit = { id: form.id, author: this.name, replaces: descriptionsIn(form), isDelete };
    const description = this.witness.noteEdit(edit);
    const fields = isDelete ? null : fieldsOf(form.kind, { caseId, date, description });
    this.account.editor.save(form, fields);
    this.form = null;
  }

  /** Answers each conflict and refusal on this phone. */
  decide({ keepsMine }) {
    for (const local of this.entries.filter((entry) => entry.setback)) {
      if (keepsMine) this.keepMine(local);
      else this.keepServer(local);
    }
  }

  keepMine(local) {
    // Trying a refused change again shows the person no other version.
    if (local.setback.outcome === 'conflict') {
      const theirs = serverRecord(local)?.description ?? null;
      this.witness.noteKeepMine({ id: local.id, author: this.name, theirs });
    }
    this.account.editor.keepMine(local);
  }

  keepServer(local) {
    this.witness.noteDiscard({ id: local.id, author: this.name });
    this.account.editor.keepServer(local);
  }
}

/** A form on a delete that the server did not take replaces that delete too. */
function descriptionsIn(form) {
  const shown = shownFields(form);
  if (!shown) return [];
  return latestFields(form) ? [shown.description] : [shown.description, null];
}

export function choose(options, choice) {
  return options[choice % options.length];
}

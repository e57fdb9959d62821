import { addCase } from '@feenote/dev/testing/builders';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { pullSchema } from '@feenote/domain/api/sync';

import { listUnsent } from '@/storage/records';

import { Actor } from './actor';
import { act } from './steps';
import { Witness } from './witness';
import { server } from '../server';

const ROUNDS_TO_SETTLE = 6;

/** What befalls two phones that work on one new case. */
export class History {
  witness = new Witness();

  /** The histories of a test share one `stage`: its admin, client, day, kinds and phones. */
  constructor(stage) {
    this.stage = stage;
    this.actors = stage.holders.map((holder, index) => new Actor(`phone ${index}`, holder, this));
  }

  /** Empties the phones, which is quicker than signing in on new ones, and gives both one record. */
  async begin(kindChoice) {
    const { admin, clientId } = this.stage;
    this.caseId = (await addCase(admin, { clientId })).id;
    for (const actor of this.actors) {
      await act(actor, 'restart');
      const { cases, cursor, editable, savedVersions } = actor.account.records;
      for (const table of [cases, savedVersions, ...Object.values(editable)]) table.clear();
      this.stampBefore = cursor.get().since;
    }
    await act(this.actors[0], 'add', kindChoice);
    for (const actor of this.actors) await actor.wire.carryAll();
  }

  async play(steps) {
    for (const [index, action, choice] of steps) await act(this.actors[index], action, choice);
  }

  /** Plays these steps after a backup, and then restores that. */
  async playAndLose(steps, { backUp, restore }) {
    const backup = await backUp();
    this.witness.noteBackup();
    await this.play(steps);
    await restore(backup);
    this.witness.noteRestore();

    const { email, password } = this.stage.admin;
    this.stage.admin = await signIn(server.url, { email, password });
    for (const actor of this.actors) await actor.signInAgain();
  }

  setCaseStatus(status) {
    return accepted(this.stage.admin.patch(`/cases/${this.caseId}`, { status }));
  }

  /** Gives each phone a good signal, and has its holder answer every conflict and refusal. */
  async settle(keepsMine) {
    await this.setCaseStatus('open');
    for (const [index, actor] of this.actors.entries()) {
      for (let round = 0; round < ROUNDS_TO_SETTLE; round++) {
        actor.decide({ keepsMine: keepsMine[index] });
        await act(actor, 'sync');
        if (listUnsent(actor.account.records).length === 0) break;
      }
    }
    await act(this.actors[0], 'sync');
  }

  /** As a new phone of the first holder would pull them. */
  async recordsOnServer() {
    const [{ account, wire }] = this.actors;
    const pulling = account.api.get('/sync', pullSchema, { since: this.stampBefore });
    await wire.carryAll();
    const records = (await pulling).changes.map(({ record }) => record);
    return records.filter((record) => record?.caseId === this.caseId);
  }

  end() {
    for (const actor of this.actors) actor.session?.close();
  }
}

/**
 * Knows what people wrote, what they were looking at when they did, and what the server then held.
 * It knows nothing of how sync decides. An edit is known by its wording, and a delete by null.
 */
export class Witness {
  edits = [];
  /** For each record, the wording that the server holds, or null once it is deleted. */
  held = new Map();
  stamps = new Map();
  faults = [];

  /** `replaces` lists the wordings that the form opened on. Returns the edit's own. */
  noteEdit({ id, author, replaces, isDelete }) {
    const wording = isDelete ? null : `Edit ${this.edits.length + 1} by ${author}`;
    this.edits.push({ id, author, wording, replaces });
    return wording;
  }

  noteKeepMine(mine, theirs) {
    this.findEdit(mine).replaces.push(theirs);
  }

  noteDiscard(mine) {
    this.findEdit(mine).isDiscarded = true;
  }

  notePush(changes, results) {
    changes.forEach(({ id }, index) => this.noteHeld(id, results[index].record));
  }

  noteBackup() {
    this.heldInBackup = new Map(this.held);
  }

  noteRestore() {
    this.held = this.heldInBackup;
    this.stamps.clear();
  }

  /** Edits that are not what the server ended with, though nobody chose to replace them. */
  lostEdits(wordingsById) {
    return this.edits.filter(({ id, wording, isDiscarded }) => {
      const isReplaced = this.editsOf(id).some((edit) => edit.replaces.includes(wording));
      return !isDiscarded && !isReplaced && wording !== (wordingsById[id] ?? null);
    });
  }

  noteHeld(id, record) {
    const before = this.held.get(id);
    const now = wordingOf(record);
    if (record) this.checkSavedOnce(now, record.updatedAt);
    if (before !== undefined && before !== now && !this.wasKnown(id, before, now)) {
      this.faults.push(`${now ?? 'A delete'} overwrote ${before ?? 'a delete'} unseen.`);
    }
    if (record || before) this.held.set(id, now);
  }

  checkSavedOnce(wording, updatedAt) {
    const firstStamp = this.stamps.get(wording) ?? updatedAt;
    if (firstStamp !== updatedAt) this.faults.push(`${wording} was saved twice.`);
    this.stamps.set(wording, firstStamp);
  }

  /** Whether `later` was made in sight of `earlier`, or of an edit that was. */
  wasKnown(id, earlier, later) {
    const known = new Set([later]);
    for (const wording of known) {
      const edits = this.editsOf(id).filter((edit) => edit.wording === wording);
      for (const replaced of edits.flatMap((edit) => edit.replaces)) known.add(replaced);
    }
    return known.has(earlier);
  }

  /** After a restore, what a phone sends can be the other phone's edit. */
  findEdit({ id, wording, holder }) {
    const alike = this.editsOf(id).filter((edit) => edit.wording === wording);
    return alike.findLast((edit) => edit.author === holder) ?? alike.at(-1);
  }

  editsOf(id) {
    return this.edits.filter((edit) => edit.id === id);
  }
}

export function wordingOf(record) {
  return record ? (record.title ?? record.description) : null;
}

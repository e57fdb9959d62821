/**
 * Knows what people wrote, what they were looking at when they did, and what the server then held.
 * It knows nothing of how sync decides. An edit is known by its description, and a delete by null.
 */
export class Witness {
  edits = [];
  /** For each entry, the description that the server holds, or null once it is deleted. */
  held = new Map();
  stamps = new Map();
  faults = [];

  /** `replaces` lists the descriptions that the form opened on. Returns the edit's own. */
  noteEdit({ id, author, replaces, isDelete }) {
    const description = isDelete ? null : `Edit ${this.edits.length + 1} by ${author}`;
    this.edits.push({ id, author, description, replaces });
    return description;
  }

  noteKeepMine({ id, author, theirs }) {
    this.latestEdit(id, author).replaces.push(theirs);
  }

  noteDiscard({ id, author }) {
    this.latestEdit(id, author).isDiscarded = true;
  }

  notePush({ changes }, { results }) {
    changes.forEach(({ id }, index) => this.noteHeld(id, results[index].record));
  }

  /** Edits that are not what the server ended with, though nobody chose to replace them. */
  lostEdits(descriptionsById) {
    return this.edits.filter(({ id, description, isDiscarded }) => {
      const isReplaced = this.editsOf(id).some((edit) => edit.replaces.includes(description));
      return !isDiscarded && !isReplaced && description !== (descriptionsById[id] ?? null);
    });
  }

  noteHeld(id, record) {
    const before = this.held.get(id);
    const now = record?.description ?? null;
    if (record) this.checkSavedOnce(record);
    if (before !== undefined && before !== now && !this.wasKnown(id, before, now)) {
      this.faults.push(`${now ?? 'A delete'} overwrote ${before ?? 'a delete'} unseen.`);
    }
    if (record || before) this.held.set(id, now);
  }

  checkSavedOnce({ description, updatedAt }) {
    const firstStamp = this.stamps.get(description) ?? updatedAt;
    if (firstStamp !== updatedAt) this.faults.push(`${description} was saved twice.`);
    this.stamps.set(description, firstStamp);
  }

  /** Whether `later` was made in sight of `earlier`, or of an edit that was. */
  wasKnown(id, earlier, later) {
    const known = new Set([later]);
    for (const description of known) {
      const edits = this.editsOf(id).filter((edit) => edit.description === description);
      for (const replaced of edits.flatMap((edit) => edit.replaces)) known.add(replaced);
    }
    return known.has(earlier);
  }

  latestEdit(id, author) {
    return this.editsOf(id).findLast((edit) => edit.author === author);
  }

  editsOf(id) {
    return this.edits.filter((edit) => edit.id === id);
  }
}

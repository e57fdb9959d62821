import { accepted } from '@feenote/dev/testing/people';

export function pull(person, since) {
  return accepted(person.get('/sync', { params: { since } }));
}

/** A record as this person's phone would hold it: null if pulled as a delete. */
export async function pulledCopy(person, { id }) {
  const { changes } = await pull(person);
  return changes.find((change) => change.id === id)?.record;
}

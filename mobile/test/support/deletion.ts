import { accepted } from '@feenote/dev/testing/people';

/** Asks, away from the phone, for the erasure of this person or, with `/firm`, of their firm. */
export function requestErasure({ post, password }, subject = '/me') {
  return accepted(post(`${subject}/deletion-request`, { password }));
}

export async function eraseElsewhere(person, subject = '/me') {
  await requestErasure(person, subject);
  const { post, password } = person;
  await accepted(post(`${subject}/deletion-request/erase-now`, { password }));
}

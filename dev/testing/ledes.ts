import { accepted } from './people.ts';

/** Gives the firm its LEDES ID, and this person what LEDES asks of a timekeeper. */
export async function setUpLedes(admin, person = admin) {
  const timekeeper = { timekeeperId: 'TK1', timekeeperTitle: 'PARTNR' };
  await accepted(admin.patch('/firm', { ledesFirmId: '12-3456789' }));
  await accepted(admin.patch(`/users/${person.id}`, timekeeper));
}

import { launch, phoneOf } from './app';

/** Opens the app straight on one screen, signed in as this person. */
export async function openAt(person, location) {
  const phone = await phoneOf(person);
  launch(phone, location);
  return phone;
}

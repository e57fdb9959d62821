import { visitor } from './people.ts';
import { mailTo } from './portal.ts';

export function askForLink(serverUrl, email) {
  return visitor(serverUrl).post('/delete-account', new URLSearchParams({ email }));
}

/** The links to the public deletion page that an address has been sent, oldest first. */
export async function deletionLinks(serverUrl, email) {
  const mails = await mailTo(serverUrl, email);
  return mails.flatMap(({ text }) => text.match(/\S+\/delete-account\/\S+/) ?? []);
}

export async function newDeletionLink(serverUrl, email) {
  await askForLink(serverUrl, email);
  return (await deletionLinks(serverUrl, email)).at(-1);
}

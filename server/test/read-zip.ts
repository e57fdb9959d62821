import { accepted } from '@feenote/dev/testing/people';
import { mapValues } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

/** Downloads a zip, and returns its files by name, with the JSON ones parsed. */
export async function readZip(person, url) {
  const files = unzipSync(await accepted(person.get(url, { responseType: 'arraybuffer' })));
  return mapValues(files, (bytes, name) =>
    name.endsWith('.json') ? JSON.parse(strFromU8(bytes)) : Buffer.from(bytes),
  );
}

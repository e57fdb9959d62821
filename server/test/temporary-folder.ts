import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { putEmptyDatabaseIn } from '@feenote/dev/server/empty-database';
import { onTestFinished } from 'vitest';

export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'feenote-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function temporaryDataFolder() {
  const folder = temporaryFolder();
  putEmptyDatabaseIn(folder);
  return folder;
}

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

// Checks that the exported phone bundles hold the app, and nothing meant for development.

const FOLDER = path.join(import.meta.dirname, '../mobile/dist');
const APP_ENTRY = '/mobile/index.tsx';
const NOT_FOR_PHONES = /^\/(dev|server|bench|e2e|\w+\/test|node_modules\/react-native-web)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));

  assert(sources.includes(APP_ENTRY), `The ${platform} source map does not list ${APP_ENTRY}.`);
  assert(strays.length === 0, `The ${platform} bundle holds:\n${strays.join('\n')}`);
  console.log(`${platform}: ${sources.length} files, and none that is only for development`);
}

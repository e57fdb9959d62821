import { LIMITS } from '@feenote/domain/limits';
import type { FastifyInstance } from 'fastify';

import { type Refusal, tooLarge } from './refusal.ts';

/** Measures JSON before parsing it, since a few megabytes of brackets would stall the server. */
export function limitJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const excess = findExcess(json);
      if (excess) done(excess);
      else void parse(request, json, done);
    },
  );
}

function findExcess(json: string): Refusal | null {
  let isInText = false;
  let depth = 0;
  let values = 1;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    if (character === '"') isInText = !isInText;
    if (isInText) continue;

    const opens = character === '[' || character === '{';
    if (opens) depth += 1;
    if (opens || character === ',') values += 1;
    if (character === ']' || character === '}') depth -= 1;
    if (depth > LIMITS.jsonDepth) return tooLarge('That request is nested too deeply.');
    if (values > LIMITS.jsonValues) return tooLarge('That request holds too many values.');
  }
  return null;
}

import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface Kept<State> {
  state: State;
  save: () => void;
}

/** A stand-in's state, as JSON beside the database. Without a folder, nothing is kept. */
export function keepState<State>(
  dataFolder: string | undefined,
  name: string,
  empty: State,
): Kept<State> {
  if (!dataFolder) return { state: empty, save: () => undefined };
  const file = path.join(dataFolder, `${name}-stand-in.json`);
  const state = existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as State) : empty;
  return { state, save: () => writeFileSync(file, JSON.stringify(state)) };
}

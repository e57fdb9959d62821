import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { PRODUCTION_SETTINGS } from '@feenote/dev/server/production-settings';
import { visitor } from '@feenote/dev/testing/people';
import { onTestFinished } from 'vitest';

import workspace from '../../package.json' with { type: 'json' };

const ROOT = path.join(import.meta.dirname, '../..');
const SETTINGS = {
  ...PRODUCTION_SETTINGS,
  HOST: '127.0.0.1',
  PORT: '0',
  TRUSTED_PROXY: '127.0.0.1',
};

// These have 600 files, which load a second sooner before the TypeScript loader than through it.
const LARGE_LIBRARIES = ['stripe', 'es-toolkit', 'zod', 'nodemailer'];

export const THROUGH_PROXY = { 'x-forwarded-proto': 'https' };

export async function runScript(name, settings, options = []) {
  const child = spawnScript(name, settings, { options });
  const [output, errors, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { output, errors, exitCode };
}

/** Runs `npm start` until the test ends, and returns a visitor who comes through the proxy. */
export async function startProduction(settings, headers = THROUGH_PROXY) {
  const { url } = await startProductionProcess(settings);
  return visitor(url, headers);
}

/** Runs `npm start` until the test ends, or until `stop` signals it and gives its exit code. */
export async function startProductionProcess(settings) {
  const child = spawnScript('start', settings, { preloaded: LARGE_LIBRARIES });
  const errors = text(child.stderr);
  const exited = once(child, 'exit');
  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }
  onTestFinished(() => stop('SIGTERM'));

  const [firstLine] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /https?:\/\/127\.0\.0\.1:\d+/.exec(firstLine)?.[0];
  if (!url) throw new Error(`The server did not start: ${await errors}`);
  return { url, stop };
}

/** Starts the script's file without npm, whose shell would not pass a signal on. */
function spawnScript(name, settings, { options = [], preloaded = [] }) {
  const [loader, file] = workspace.scripts[name].split(' ');
  const env = { ...process.env, ...SETTINGS, ...settings };
  const imports = [...preloaded, loader].map((library) => `--import=${library}`);
  return spawn(process.execPath, [...imports, file, ...options], { cwd: ROOT, env });
}

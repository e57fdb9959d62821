import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 10_000;

afterEach(() => jest.useRealTimers());

/** Stops the app's clock and timers, and leaves its requests running. */
export function stopTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Waits in real time. Testing Library's `waitFor` would move the stopped timers on. */
export async function until(isDone) {
  const deadline = jest.getRealSystemTime() + PATIENCE_MS;
  while (!isDone()) {
    if (jest.getRealSystemTime() > deadline) throw new Error(`Gave up waiting for ${isDone}`);
    await sleep(5);
  }
}

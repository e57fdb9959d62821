// The server and its sockets are real, so only `Date` stands still.
const LEFT_REAL = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

afterEach(() => jest.useRealTimers());

/** Stops the phone's clock until the test ends, so that only `passMinutes` moves it. */
export function stopClock() {
  jest.useFakeTimers({ doNotFake: LEFT_REAL });
}

export function passMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

/** Intervals run as usual, and `passSeconds` can hurry them along. */
export function controlIntervals() {
  const others = LEFT_REAL.filter((name) => !name.endsWith('Interval'));
  jest.useFakeTimers({ doNotFake: [...others, 'Date'], advanceTimers: true });
}

export function passSeconds(seconds) {
  jest.advanceTimersByTime(seconds * 1_000);
}

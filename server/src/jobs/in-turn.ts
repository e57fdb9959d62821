import { Mutex } from 'es-toolkit';

const mutexes = new Map<string, Mutex>();

/**
 * Runs the work on one invoice, or one firm's connection, a piece at a time. Otherwise two taps
 * could do a thing twice, and a provider's older answer could overwrite a newer one.
 */
export async function inTurn<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
  const mutex = mutexes.get(id) ?? new Mutex();
  mutexes.set(id, mutex);
  await mutex.acquire();
  try {
    return await work();
  } finally {
    mutex.release();
    if (!mutex.isLocked) mutexes.delete(id);
  }
}

import { noop } from 'es-toolkit/function';

type InTurn = (job: () => Promise<void>) => Promise<void>;

/** Starts each job once the one before it has ended, however that went. */
export function takeTurns(): InTurn {
  let latest = Promise.resolve();
  return (job) => {
    latest = latest.catch(noop).then(job);
    return latest;
  };
}

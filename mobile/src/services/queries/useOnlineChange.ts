import type { Api } from '@/services/api/api';
import { useAccount } from '@/services/session/useAccount';

type Change = <Result>(call: (api: Api) => Promise<Result>) => Promise<Result>;

/** Runs a call that changes something on the server, then brings every screen up to date. */
export function useOnlineChange(): Change {
  const { api, catchUp } = useAccount();
  // After a failure too: a refusal often means that what the screen shows is out of date.
  return (call) => call(api).finally(() => void catchUp());
}

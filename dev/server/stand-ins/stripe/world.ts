import type { State } from './state.ts';
import type { Webhooks } from './webhooks.ts';

/** What the stand-in's actions work on. */
export interface World {
  state: State;
  save: () => void;
  clock: () => Date;
  webhooks: Webhooks;
  /** The dev server's address, through which the checkout page is reached. */
  publicUrl: string;
}

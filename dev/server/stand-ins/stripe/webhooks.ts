import axios from 'axios';
import { getUnixTime } from 'date-fns/getUnixTime';
import Stripe from 'stripe';

import { type Endpoint, newObject, ownedBy, type State, type StripeObject } from './state.ts';

export const DELIVERY_MODES = ['deliver', 'drop', 'repeat', 'delay', 'reorder'] as const;
export type DeliveryMode = (typeof DELIVERY_MODES)[number];

export interface Webhooks {
  announce: (type: string, object: StripeObject) => void;
  mode: () => DeliveryMode;
  /** Hands what `delay` held to the new mode in order, and what `reorder` held newest first. */
  setMode: (mode: DeliveryMode) => Promise<void>;
  /** Settles once all that was sent has been answered. */
  delivered: () => Promise<void>;
  /** The status of each answer so far, or 0 where none came. */
  answers: number[];
}

interface Delivery {
  endpoint: Endpoint;
  payload: string;
}

export function createWebhooks(state: State, clock: () => Date, devPort: number): Webhooks {
  const held: Delivery[] = [];
  const answers: number[] = [];
  let mode: DeliveryMode = 'deliver';
  let sending = Promise.resolve();

  function sendTogether(deliveries: Delivery[]): void {
    sending = sending.then(async () => {
      const statuses = await Promise.all(deliveries.map((each) => post(each, clock(), devPort)));
      answers.push(...statuses);
    });
  }

  function dispatch(delivery: Delivery): void {
    if (mode === 'deliver') sendTogether([delivery]);
    if (mode === 'repeat') sendTogether([delivery, delivery, delivery]);
    if (mode === 'delay') held.push(delivery);
    if (mode === 'reorder') held.unshift(delivery);
  }

  return {
    announce(type, object) {
      const payload = JSON.stringify({
        ...newObject('event', object, clock()),
        type,
        data: { object },
      });
      for (const endpoint of ownedBy(object, state.endpoints)) {
        if (endpoint.enabled_events.includes(type)) dispatch({ endpoint, payload });
      }
    },
    mode: () => mode,
    setMode(newMode) {
      if (newMode === mode) return sending;
      mode = newMode;
      held.splice(0).forEach(dispatch);
      return sending;
    },
    delivered: () => sending,
    answers,
  };
}

/** Goes to the dev server on loopback, whatever host the endpoint names. */
async function post({ endpoint, payload }: Delivery, now: Date, devPort: number): Promise<number> {
  const url = `http://127.0.0.1:${devPort}${new URL(endpoint.url).pathname}`;
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: endpoint.secret,
    timestamp: getUnixTime(now),
  });
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    'stripe-signature': signature,
    connection: 'close',
  };
  try {
    const options = { headers, proxy: false, validateStatus: null } as const;
    return (await axios.post(url, Buffer.from(payload), options)).status;
  } catch {
    return 0;
  }
}

import type { Href } from 'expo-router';

import type { IconName } from '@/components/Icon';

/** What an integration's card says about one outside service. */
export interface Provider {
  name: string;
  icon: IconName;
  purpose: string;
  benefit: string;
  testModeNote: string;
  connectHref: Href;
}

export const STRIPE: Provider = {
  name: 'Stripe',
  icon: 'card-outline',
  purpose: 'Cards in the client portal',
  benefit: 'Clients pay from the portal, and each payment lands on its invoice by itself.',
  testModeNote: 'This server takes only test keys and test cards. No real money moves.',
  connectHref: '/stripe-form',
};

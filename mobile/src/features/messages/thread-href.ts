import type { Href } from 'expo-router';

export function threadHref(clientId: string): Href {
  return { pathname: '/thread', params: { clientId } };
}

import type { User } from '@feenote/domain/api/accounts';
import type { Activity, Entity } from '@feenote/domain/api/activity';
import type { Href } from 'expo-router';

import { threadHref } from '@/features/messages/thread-href';

type Places = Partial<Record<Activity['entityType'], (id: string, entity: Entity) => Href | null>>;

const FOR_ANYONE: Places = {
  case: (id) => `/cases/${id}`,
  timeEntry: (id) => ({ pathname: '/time-form', params: { id } }),
  expense: (id) => ({ pathname: '/expense-form', params: { id } }),
  task: (id) => ({ pathname: '/task-form', params: { id } }),
  event: (id) => ({ pathname: '/event-form', params: { id } }),
};

const FOR_ADMINS: Places = {
  ...FOR_ANYONE,
  firm: () => '/settings',
  user: (id) => `/settings/team/${id}`,
  client: (id) => `/clients/${id}`,
  invoice: (id) => `/invoices/${id}`,
  payment: (_, { parentId }) => (parentId === null ? null : `/invoices/${parentId}`),
  message: (_, { parentId }) => (parentId === null ? null : threadHref(parentId)),
  integration: () => '/settings/integrations',
  deletionRequest: () => '/settings/requests',
};

/** The screen that shows an item's record. Null where it is gone, or closed to this person. */
export function activityHref({ entityType, entityId, entity }: Activity, me: User): Href | null {
  if (!entity) return null;
  if (entityType === 'user' && entityId === me.id) return '/settings';
  if (entityType === 'deletionRequest' && entity.parentId === me.id) return '/delete-my-data';
  const places = me.role === 'admin' ? FOR_ADMINS : FOR_ANYONE;
  return places[entityType]?.(entityId, entity) ?? null;
}

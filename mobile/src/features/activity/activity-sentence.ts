import type { Activity } from '@feenote/domain/api/activity';
import { upperFirst } from 'es-toolkit/string';

import { shorten } from '@/components/join-details';

type Action = Activity['action'];

interface Wording {
  /** What to call the record where it has no name, or no longer has one. */
  unnamed: string;
  named?: (name: string) => string;
  /** Joins the record to what it belongs to. Without it, the sentence leaves that out. */
  preposition?: string;
  /** Where the action's own name is not what people say. Each also reads after "was". */
  verbs?: Partial<Record<Action, string>>;
  endings?: Partial<Record<Action, string>>;
}

const LONGEST_TITLE = 48;

const WORDINGS: Record<Activity['entityType'], Wording> = {
  firm: { unnamed: 'the firm’s account', verbs: { created: 'set up' } },
  user: {
    unnamed: 'a former team member',
    named: (name) => name,
    verbs: { created: 'added' },
    endings: { created: 'to the team', invited: 'to sign in', erased: 'at their request' },
  },
  client: {
    unnamed: 'a client',
    named: (name) => `the client ${name}`,
    verbs: { created: 'added' },
    endings: { invited: 'to the portal', erased: 'at their request' },
  },
  case: { unnamed: 'a case', named: (name) => `the case ${name}`, verbs: { created: 'opened' } },
  timeEntry: { unnamed: 'a time entry', preposition: 'on', verbs: { created: 'logged' } },
  expense: { unnamed: 'an expense', preposition: 'on', verbs: { created: 'logged' } },
  invoice: {
    unnamed: 'a draft invoice',
    named: (name) => `invoice ${name}`,
    verbs: { sent: 'mailed' },
  },
  payment: { unnamed: 'a payment', preposition: 'on', verbs: { created: 'recorded' } },
  message: { unnamed: 'a message', preposition: 'to', verbs: { created: 'sent' } },
  integration: { unnamed: 'the accounting sync' },
  deletionRequest: {
    unnamed: 'a deletion request',
    preposition: 'for',
    verbs: { created: 'filed', cancelled: 'canceled' },
  },
  task: {
    unnamed: 'a task',
    named: (name) => `the task ${quoted(name)}`,
    verbs: { created: 'added' },
  },
  event: {
    unnamed: 'an event',
    named: (name) => `the event ${quoted(name)}`,
    verbs: { created: 'added' },
  },
};

/** `Omar Haddad logged an expense on Lease dispute`. With nobody to name, it is in the passive. */
export function activitySentence(activity: Activity, myId: string): string {
  const { action, entityType, userId, userName } = activity;
  const { verbs, endings } = WORDINGS[entityType];
  const actor = userId === myId ? 'You' : userName;
  if (actor === null && entityType === 'message') {
    return `${activity.entity?.parentName ?? 'A client'} sent a message`;
  }

  const verb = verbs?.[action] ?? action;
  const object = objectOf(activity, myId);
  const words = actor === null ? [upperFirst(object), 'was', verb] : [actor, verb, object];
  return [...words, endings?.[action]].filter(Boolean).join(' ');
}

/** The case or the client that the record belongs to, where the sentence has not named it. */
export function activityPlace({ entityType, entity }: Activity): string | null {
  if (!entity || entity.parentType === 'firm' || WORDINGS[entityType].preposition) return null;
  return entity.parentName;
}

function objectOf(activity: Activity, myId: string): string {
  const { action, entityType, entityId, userId } = activity;
  const record = nameOf(activity);
  if (action === 'erased') return `the personal data of ${record}`;
  if (entityType === 'integration' && entityId === 'payments') return 'Stripe';
  if (entityType === 'deletionRequest' && activity.entity?.parentId === myId) {
    return 'a deletion request for your account';
  }
  if (entityType !== 'user' || action !== 'updated') return record;
  if (entityId === myId) return 'your account';
  return entityId === userId ? 'their account' : `the account of ${record}`;
}

function nameOf({ entityType, entity }: Activity): string {
  const { unnamed, named, preposition } = WORDINGS[entityType];
  if (named && entity?.name) return named(entity.name);
  if (preposition && entity?.parentName) return `${unnamed} ${preposition} ${entity.parentName}`;
  return unnamed;
}

function quoted(title: string): string {
  return `“${shorten(title, LONGEST_TITLE)}”`;
}

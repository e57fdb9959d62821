import { activitySentence } from '@/features/activity/activity-sentence';

const BY_NOBODY = { userId: null, userName: null };
const named = (name) => ({ entity: { name } });
const under = (parentName) => ({ entity: { name: null, parentName } });

test.each([
  ['You opened the case Appeal', 'created case', { userId: 'me', ...named('Appeal') }],
  ['Omar deleted a case', 'deleted case', {}],
  ['Omar logged an expense on Appeal', 'created expense', under('Appeal')],
  ['Omar completed the task “Call”', 'completed task', named('Call')],
  ['Omar created a draft invoice', 'created invoice', named(null)],
  ['Omar mailed invoice INV-7', 'sent invoice', named('INV-7')],
  ['Omar invited the client Norvik to the portal', 'invited client', named('Norvik')],
  ['Omar sent a message to Norvik', 'created message', under('Norvik')],
  ['Norvik sent a message', 'created message', { ...BY_NOBODY, ...under('Norvik') }],
  ['A client sent a message', 'created message', BY_NOBODY],
  ['A payment on INV-7 was disputed', 'disputed payment', { ...BY_NOBODY, ...under('INV-7') }],
  ['Omar connected Stripe', 'connected integration', { entityId: 'payments' }],
  ['Omar updated the accounting sync', 'updated integration', { entityId: 'accounting' }],
  ['Omar added Ines to the team', 'created user', named('Ines')],
  ['Omar updated the account of Ines', 'updated user', named('Ines')],
  ['Omar updated their account', 'updated user', { entityId: 'omar' }],
  ['Omar updated your account', 'updated user', { entityId: 'me' }],
  ['The firm’s account was set up', 'created firm', BY_NOBODY],
  ['Omar declined a deletion request for Norvik', 'declined deletionRequest', under('Norvik')],
  [
    'You canceled a deletion request for your account',
    'cancelled deletionRequest',
    { userId: 'me', entity: { parentId: 'me' } },
  ],
  [
    'The personal data of a former team member was erased at their request',
    'erased user',
    BY_NOBODY,
  ],
])('%s', (sentence, logged, fields) => {
  const [action, entityType] = logged.split(' ');
  const item = { userId: 'omar', userName: 'Omar', action, entityType, entity: null, ...fields };

  expect(activitySentence(item, 'me')).toBe(sentence);
});

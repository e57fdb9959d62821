import type { SubjectKind } from './queries.ts';

type Fate =
  { is: 'kept' } | { is: 'erased'; where: string } | { is: 'blanked'; where: string; set: string };

const kept: Fate = { is: 'kept' };
const erased = (where: string): Fate => ({ is: 'erased', where });
const blanked = (where: string, set: string): Fate => ({ is: 'blanked', where, set });

const TEAM = '(SELECT id FROM users WHERE firmId = :id)';
const IN_TEAM = `userId IN ${TEAM}`;

export const BLANK_CLIENT = `email = NULL, phone = NULL, address = NULL, portalEnabled = 0,
  accountingDigest = NULL, erasedAt = :now`;

// The rate stays, or repricing a case would make their unbilled time worth nothing.
export const BLANK_USER = `name = 'Former team member', email = id || '@erased.invalid',
  passwordHash = NULL, timekeeperId = NULL, timekeeperTitle = NULL, role = 'timekeeper', active = 0,
  erasedAt = :now`;

const withUser = erased('userId = :id');
const withClient = erased('clientId = :id');
const withFirm = erased('firmId = :id');
const withTeam = erased(IN_TEAM);
const withAddress = erased('emailHash IN (SELECT value FROM json_each(:emailHashes))');

const FIRM_RECORD = { user: kept, client: kept, firm: withFirm };
const USERS_OWN = { user: withUser, client: kept, firm: withTeam };
const CLIENTS_OWN = { user: kept, client: withClient, firm: withFirm };
// These tables have an index by user, and none by firm.
const TEAMS_WORK = { ...FIRM_RECORD, firm: withTeam };
const PRIVATE_WITHOUT_CASE = { ...TEAMS_WORK, user: erased('userId = :id AND caseId IS NULL') };
const NAMELESS = { user: kept, client: kept, firm: kept };
// A trigger deletes the row with its case or invoice.
const FOLLOWS_ITS_RECORD = { user: kept, client: kept, firm: kept };

/**
 * What erasing a user, a client or a firm, whose id is `:id`, does to each table. Erasing goes
 * down this list, so a table stands above those that it refers to. A test fails for one left out.
 */
export const FATES: Record<string, Record<SubjectKind, Fate>> = {
  server_state: NAMELESS,
  erased_tokens: NAMELESS,
  search_entries: FOLLOWS_ITS_RECORD,
  search_index: FOLLOWS_ITS_RECORD,
  mail_queue: { user: withUser, client: withClient, firm: withFirm },
  deletion_requests: NAMELESS,

  session_tokens: {
    user: erased('sessionId IN (SELECT id FROM sessions WHERE userId = :id)'),
    client: kept,
    firm: erased(`sessionId IN (SELECT id FROM sessions WHERE ${IN_TEAM})`),
  },
  sessions: USERS_OWN,
  password_links: { ...USERS_OWN, user: erased('userId = :id OR sharedById = :id') },
  password_attempts: { user: withAddress, client: kept, firm: withAddress },
  change_outcomes: USERS_OWN,
  books_consents: USERS_OWN,

  portal_links: CLIENTS_OWN,
  portal_sessions: CLIENTS_OWN,
  message_threads: CLIENTS_OWN,
  messages: CLIENTS_OWN,
  invoice_sendings: CLIENTS_OWN,

  books_problems: {
    ...FIRM_RECORD,
    // A reason can quote the client's details, as the books have them or refused them.
    client: blanked(
      'clientId = :id AND invoiceId IS NULL',
      `reason = 'The details were erased at the client’s request.'`,
    ),
  },
  books_payments: FIRM_RECORD,
  books_attempts: FIRM_RECORD,
  books_queue: FIRM_RECORD,
  books_setups: FIRM_RECORD,
  integrations: FIRM_RECORD,
  restores: FIRM_RECORD,
  checkouts: FIRM_RECORD,
  activity: FIRM_RECORD,
  record_versions: {
    ...FIRM_RECORD,
    firm: erased(`(ownerId IS NULL AND firmId = :id) OR ownerId IN ${TEAM}`),
  },
  record_shares: FIRM_RECORD,
  tasks: PRIVATE_WITHOUT_CASE,
  events: PRIVATE_WITHOUT_CASE,
  loose_receipts: FIRM_RECORD,
  time_entries: TEAMS_WORK,
  expenses: TEAMS_WORK,
  payments: FIRM_RECORD,
  // A line that names nobody goes with its invoice.
  invoice_lines: TEAMS_WORK,
  invoices: FIRM_RECORD,
  case_rates: TEAMS_WORK,
  cases: FIRM_RECORD,

  clients: { ...FIRM_RECORD, client: blanked('id = :id', BLANK_CLIENT) },
  users: { ...FIRM_RECORD, user: blanked('id = :id', BLANK_USER) },
  firms: { ...FIRM_RECORD, firm: erased('id = :id') },
};

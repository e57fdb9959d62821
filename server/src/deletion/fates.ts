import type { SubjectKind } from './queries.ts';

type Fate =
  { is: 'kept' } | { is: 'erased'; where: string } | { is: 'blanked'; where: string; set: string };

const kept: Fate = { is: 'kept' };
const erased = (where: string): Fate => ({ is: 'erased', where });
const blanked = (where: string, set: string): Fate => ({ is: 'blanked', where, set });

const IN_TEAM = 'userId IN (SELECT id FROM users WHERE firmId = :id)';

const withUser = erased('userId = :id');
const withClient = erased('clientId = :id');
const withFirm = erased('firmId = :id');
const withTeam = erased(IN_TEAM);
const withAddress = erased('emailHash IN (SELECT value FROM json_each(:emailHashes))');

const FIRM_RECORD = { user: kept, client: kept, firm: withFirm };
const USERS_OWN = { user: withUser, client: kept, firm: withTeam };
const CLIENTS_OWN = { user: kept, client: withClient, firm: withFirm };
const PRIVATE_WITHOUT_CASE = { ...FIRM_RECORD, user: erased('userId = :id AND caseId IS NULL') };
const NAMELESS = { user: kept, client: kept, firm: kept };

/**
 * What erasing a user, a client or a firm, whose id is `:id`, does to each table. Erasing goes
 * down this list, so a table stands above those that it refers to. A test fails for one left out.
 */
export const FATES: Record<string, Record<SubjectKind, Fate>> = {
  server_state: NAMELESS,
  erased_tokens: NAMELESS,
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
  record_versions: FIRM_RECORD,
  record_shares: FIRM_RECORD,
  tasks: PRIVATE_WITHOUT_CASE,
  events: PRIVATE_WITHOUT_CASE,
  loose_receipts: FIRM_RECORD,
  time_entries: FIRM_RECORD,
  expenses: FIRM_RECORD,
  payments: FIRM_RECORD,
  invoice_lines: FIRM_RECORD,
  invoices: FIRM_RECORD,
  case_rates: FIRM_RECORD,
  cases: FIRM_RECORD,

  clients: {
    ...FIRM_RECORD,
    client: blanked(
      'id = :id',
      `email = NULL, phone = NULL, address = NULL, portalEnabled = 0, accountingDigest = NULL,
       erasedAt = :now`,
    ),
  },
  users: {
    ...FIRM_RECORD,
    // The rate stays, or repricing a case would make their unbilled time worth nothing.
    user: blanked(
      'id = :id',
      `name = 'Former team member', email = id || '@erased.invalid', passwordHash = NULL,
       timekeeperId = NULL, timekeeperTitle = NULL, role = 'timekeeper', active = 0,
       erasedAt = :now`,
    ),
  },
  firms: { ...FIRM_RECORD, firm: erased('id = :id') },
};

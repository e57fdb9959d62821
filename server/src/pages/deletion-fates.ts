import type { ClientOutlook, DeletionOutlook } from '@feenote/domain/api/deletion';
import { formatCount } from '@feenote/domain/formats';
import { compact } from 'es-toolkit';

import type { Fate, FateLists } from './Fates.tsx';

export const HOW_FIRMS_ANSWER =
  'The firm answers by e-mail within a month. It has a duty to keep some records, and tells you why if it must decline.';

const ACCOUNT: Fate = {
  icon: 'person',
  title: 'Your name, e-mail and password',
  detail: 'And the data on every signed-in phone',
};

const OWN_AGENDA: Fate = {
  icon: 'calendar',
  title: 'Tasks and events',
  detail: 'Yours, with no case',
};

const ENTRIES: Fate = {
  icon: 'clock',
  title: 'Time entries and expenses',
  detail: 'The firm keeps them, without your name',
};

const INVOICES: Fate = {
  icon: 'document',
  title: 'Issued invoices and payments',
  detail: 'Unchanged, with the names and addresses printed on them, as billing records must be',
};

const CLIENT_WORK: Fate = {
  icon: 'clock',
  title: 'Your name and cases',
  detail: 'With the firm’s record of its work on them',
};

const WHOLE_CLIENT: Fate = {
  icon: 'document',
  title: 'Your name and cases',
  detail: 'The firm has no billing records to keep',
};

/** For a reader who has not yet shown who they are. */
export const GENERAL_FATES: FateLists = {
  erased: [
    ACCOUNT,
    OWN_AGENDA,
    {
      icon: 'message',
      title: 'A client’s contact details and messages',
      detail: 'And their portal access, once the firm approves',
    },
  ],
  kept: [{ ...ENTRIES, detail: 'With the client’s name, and without the timekeeper’s' }, INVOICES],
};

export const FIRM_FATES: FateLists = {
  erased: [
    {
      icon: 'person',
      title: 'Every account and client',
      detail: 'With their cases, tasks, events and messages',
    },
    { icon: 'clock', title: 'All time entries and expenses', detail: 'With their receipts' },
    {
      icon: 'document',
      title: 'All invoices and payments',
      detail: 'Download them first: the law may require you to keep them',
    },
  ],
  kept: [
    {
      icon: 'cloud',
      title: 'Copies in accounting and payment services',
      detail: 'Feenote disconnects from them, and erases nothing there',
    },
  ],
};

export function userFates({ counts }: DeletionOutlook): FateLists {
  const work = compact([
    counts.timeEntries > 0 && formatCount(counts.timeEntries, 'time entry', 'time entries'),
    counts.expenses > 0 && formatCount(counts.expenses, 'expense'),
  ]);
  const entries = work.length > 0 && { ...ENTRIES, title: work.join(', ') };
  const hasRecords = counts.timeEntries + counts.expenses + counts.invoices > 0;
  const agenda = {
    ...OWN_AGENDA,
    title: formatCount(counts.tasksAndEvents, 'task or event', 'tasks and events'),
  };
  return {
    erased: counts.tasksAndEvents > 0 ? [ACCOUNT, agenda] : [ACCOUNT],
    kept: hasRecords ? compact([entries, INVOICES]) : [],
  };
}

export function clientFates({ keepsRecords, alsoHeldBy }: ClientOutlook): FateLists {
  const erased: Fate[] = [
    { icon: 'person', title: 'Your contact details', detail: 'E-mail, phone and postal address' },
    { icon: 'message', title: 'Your messages', detail: 'Those that you and the firm wrote' },
    { icon: 'lock', title: 'Your portal access', detail: 'Every link and signed-in browser' },
  ];
  const copies = alsoHeldBy.map(copyIn);
  if (!keepsRecords) return { erased: [WHOLE_CLIENT, ...erased], kept: copies };
  return { erased, kept: [CLIENT_WORK, INVOICES, ...copies] };
}

function copyIn(service: string): Fate {
  const detail = 'Only the firm can have that copy erased';
  return { icon: 'cloud', title: `What ${service} holds`, detail };
}

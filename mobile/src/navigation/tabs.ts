import type { Role } from '@feenote/domain/api/accounts';
import { mapValues } from 'es-toolkit/object';

import type { IconName } from '@/components/Icon';

export interface Tab {
  /** The route group that holds this tab's stack. */
  group: string;
  /** The screen that it starts on. From there, every tab can show every other screen. */
  anchor: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const TABS = {
  home: {
    group: '(home)',
    anchor: 'index',
    label: 'Home',
    icon: 'home-outline',
    activeIcon: 'home',
  },
  clients: {
    group: '(clients)',
    anchor: 'clients/index',
    label: 'Clients',
    icon: 'people-outline',
    activeIcon: 'people',
  },
  cases: {
    group: '(cases)',
    anchor: 'cases/index',
    label: 'Cases',
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
  },
  invoices: {
    group: '(invoices)',
    anchor: 'invoices/index',
    label: 'Invoices',
    icon: 'document-text-outline',
    activeIcon: 'document-text',
  },
  calendar: {
    group: '(calendar)',
    anchor: 'calendar',
    label: 'Calendar',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
  },
  more: {
    group: '(more)',
    anchor: 'more',
    label: 'More',
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
} satisfies Record<string, Tab>;

/** The tabs on each side of the add button. */
export const TABS_BY_ROLE: Record<Role, { left: Tab[]; right: Tab[] }> = {
  admin: { left: [TABS.home, TABS.clients], right: [TABS.invoices, TABS.more] },
  timekeeper: { left: [TABS.home, TABS.cases], right: [TABS.calendar, TABS.more] },
};

export const TAB_ANCHORS = mapValues(TABS, ({ anchor }) => ({ anchor }));

export function anchorOf(group: string): string | undefined {
  return Object.values(TABS).find((tab) => tab.group === group)?.anchor;
}

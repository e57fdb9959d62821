import type { Member, Role } from '@feenote/domain/api/accounts';

import type { BadgeProps } from '@/components/Badge';

export const ROLES: Record<Role, { value: Role; label: string; summary: string }> = {
  timekeeper: {
    value: 'timekeeper',
    label: 'Timekeeper',
    summary: 'Logs their own time and expenses. Sees no invoices, and no colleague’s work.',
  },
  admin: {
    value: 'admin',
    label: 'Admin',
    summary: 'Sees everyone’s work, and manages clients, billing and the team.',
  },
};

export function badgeOf({ active, hasJoined }: Member): BadgeProps | null {
  if (!active) return { label: 'Deactivated', tone: 'quiet' };
  return hasJoined ? null : { label: 'Invited', tone: 'caution' };
}

import type { BadgeProps } from '@/components/Badge';

export function unreadBadge(count: number): BadgeProps | null {
  return count > 0 ? { label: `${count} unread`, tone: 'accent' } : null;
}

import type { BadgeProps } from '@/components/Badge';
import { type LocalRecord, type SyncState, syncStateOf } from '@/storage/local-record';

const BADGES: Record<SyncState, BadgeProps | null> = {
  synced: null,
  pending: { label: 'Pending', tone: 'caution' },
  conflict: { label: 'Conflict', tone: 'bad' },
  refused: { label: 'Not accepted', tone: 'bad' },
};

export function syncBadge(local: LocalRecord): BadgeProps | null {
  return BADGES[syncStateOf(local)];
}

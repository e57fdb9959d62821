import { type Activity, activitySchema } from '@feenote/domain/api/activity';
import { pageOf } from '@feenote/domain/api/pages';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useAccount } from '@/services/session/useAccount';

const RECENT_COUNT = 10;

const pageSchema = pageOf(activitySchema);

/** The whole feed. Until it arrives, or where it cannot, the list holds what Home last showed. */
export function useActivity(): OnlineList<Activity> {
  const list = useOnlineList('/activity', activitySchema);
  const recent = useStore(useAccount().records.recentActivity.store);
  return { ...list, items: list.items ?? recent ?? undefined };
}

/** The latest items, which are kept on the phone for when there is no signal. */
export function useRecentActivity(): Activity[] {
  const { recentActivity } = useAccount().records;
  const { data } = useOnlineRecord('/activity', pageSchema);
  useEffect(() => {
    if (data) recentActivity.set(data.items.slice(0, RECENT_COUNT));
  }, [data, recentActivity]);
  return useStore(recentActivity.store) ?? [];
}

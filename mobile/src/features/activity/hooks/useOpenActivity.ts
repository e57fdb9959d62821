import type { Activity } from '@feenote/domain/api/activity';
import { EDITABLE_KINDS, editableRecordSchema } from '@feenote/domain/api/sync';
import { router } from 'expo-router';

import { useAction } from '@/components/useAction';
import { useAccount, useMe } from '@/services/session/useAccount';
import { useHandOverRecord } from '@/services/sync/useOpenedRecord';
import { fromServer } from '@/storage/local-record';

import { activityHref } from '../activity-href';

/** Opens an item's record. Undefined where there is none to open. */
export function useOpenActivity(activity: Activity): (() => void) | undefined {
  const { entityType, entityId } = activity;
  const { api, records } = useAccount();
  const handOver = useHandOverRecord();
  const href = activityHref(activity, useMe());

  // A colleague's entry, or anything older than the phone keeps.
  async function fetchIfMissing(): Promise<void> {
    const kind = EDITABLE_KINDS.find((each) => each === entityType);
    if (!kind || records.editable[kind].get(entityId)) return;
    const record = await api.get(`/activity/${kind}/${entityId}`, editableRecordSchema);
    handOver(fromServer(kind, record));
  }

  const { run } = useAction(async () => {
    await fetchIfMissing();
    if (href) router.navigate(href);
  });
  return href ? run : undefined;
}

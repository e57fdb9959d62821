import type { Activity } from '@feenote/domain/api/activity';
import { EDITABLE_KINDS, type EditableKind, editableRecordSchema } from '@feenote/domain/api/sync';
import { router, useNavigation } from 'expo-router';

import { useAction } from '@/components/useAction';
import { useAccount, useMe } from '@/services/session/useAccount';
import { useHandOverRecord } from '@/services/sync/useOpenedRecord';
import { fromServer } from '@/storage/local-record';

import { activityHref } from '../activity-href';

interface Opener {
  /** Undefined where there is no record to open. */
  open: (() => void) | undefined;
  isOpening: boolean;
}

export function useOpenActivity(activity: Activity): Opener {
  const { entityType, entityId } = activity;
  const { api, records } = useAccount();
  const navigation = useNavigation();
  const handOver = useHandOverRecord();
  const href = activityHref(activity, useMe());

  function show(): void {
    // The person may have moved on, while a slow answer was under way.
    if (href && navigation.isFocused()) router.navigate(href);
  }

  /** For a colleague's entry, or anything older than the phone keeps. */
  async function fetchAndShow(kind: EditableKind): Promise<void> {
    const record = await api.get(`/activity/${kind}/${entityId}`, editableRecordSchema);
    handOver(fromServer(kind, record));
    show();
  }

  const { run, isRunning } = useAction(() => {
    const kind = EDITABLE_KINDS.find((each) => each === entityType);
    return kind && !records.editable[kind].get(entityId) ? fetchAndShow(kind) : show();
  });
  return { open: href ? run : undefined, isOpening: isRunning };
}

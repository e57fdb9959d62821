import type { NewDraft } from '@feenote/domain/api/invoices';
import { router } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '@/services/session/useAccount';

// A draft can name thousands of entries, which is too much for a route's parameters.
const HAND_OVER_KEY = ['unsaved-draft'];

export function usePreviewUnsavedDraft(): (draft: NewDraft) => void {
  const { queries } = useAccount();
  return (draft) => {
    queries.setQueryData(HAND_OVER_KEY, draft);
    router.navigate('/invoice-preview');
  };
}

export function useUnsavedDraft(): NewDraft | undefined {
  const { queries } = useAccount();
  const [draft] = useState(() => queries.getQueryData<NewDraft>(HAND_OVER_KEY));
  return draft;
}

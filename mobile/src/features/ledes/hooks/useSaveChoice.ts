import { useState } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import { messageOf } from '@/services/api/errors';

/** For a picker with no form behind it, whose choice goes straight to the server. */
export function useSaveChoice(
  label: string,
  save: (value: string) => Promise<unknown>,
): { saveChoice: (value: string) => void; isSaving: boolean } {
  const [isSaving, setIsSaving] = useState(false);

  function saveChoice(value: string): void {
    setIsSaving(true);
    save(value)
      .then(() => showToast(`${label} saved`))
      .catch((error: unknown) => showToast(messageOf(error), 'bad'))
      .finally(() => setIsSaving(false));
  }

  return { saveChoice, isSaving };
}

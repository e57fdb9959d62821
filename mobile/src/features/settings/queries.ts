import { type Firm, type FirmChanges, firmSchema } from '@feenote/domain/api/firm';
import type { UseQueryResult } from '@tanstack/react-query';

import { useEditedFields } from '@/components/form/useEditedFields';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export function useFirm(): UseQueryResult<Firm> {
  return useOnlineRecord('/firm', firmSchema, { mustBeFresh: true });
}

export function useSaveFirm(firm: Firm): (fields: FirmChanges) => Promise<Firm> {
  const change = useOnlineChange();
  const edited = useEditedFields<FirmChanges>(firm);
  return (fields) => change((api) => api.patch('/firm', firmSchema, edited(fields)));
}

import { invoiceSchema } from '@feenote/domain/api/invoices';
import {
  type LedesGap,
  type LedesGaps,
  ledesGapsSchema,
  type LineCodes,
} from '@feenote/domain/api/ledes';
import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { caseUrl } from '@/features/cases/queries';
import { clientUrl } from '@/features/clients/queries';
import { invoiceUrl } from '@/features/invoices/queries';
import { memberUrl } from '@/features/team/queries';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

/** A field of the firm, a client, a case or a person that a LEDES file carries. */
export interface Detail extends Pick<LedesGap, 'id' | 'value' | 'message'> {
  field: LedesGap['field'] | 'clientMatterId';
}

const OWNER_URLS: Record<Detail['field'], (id: string) => string> = {
  ledesFirmId: () => '/firm',
  code: clientUrl,
  matterNo: caseUrl,
  clientMatterId: caseUrl,
  timekeeperId: memberUrl,
  timekeeperTitle: memberUrl,
};

export function useLedesGaps(invoiceId: string): UseQueryResult<LedesGaps> {
  return useOnlineRecord(`${invoiceUrl(invoiceId)}/ledes-gaps`, ledesGapsSchema);
}

export function useSaveDetail({ field, id }: Detail): (value: string | null) => Promise<unknown> {
  const change = useOnlineChange();
  return (value) =>
    change((api) => api.patch(OWNER_URLS[field](id), z.unknown(), { [field]: value }));
}

export function useSetLineCodes(invoiceId: string): (codes: LineCodes) => Promise<unknown> {
  const change = useOnlineChange();
  const url = `${invoiceUrl(invoiceId)}/line-codes`;
  return (codes) => change((api) => api.patch(url, invoiceSchema, codes));
}

import {
  type Case,
  type CaseFields,
  caseFieldsSchema,
  flatFeeProblem,
} from '@feenote/domain/api/cases';
import { rateSchema } from '@feenote/domain/api/values';
import type { TypedNumbers } from '@feenote/domain/typing/typed-numbers';
import { z } from 'zod';

export interface CaseValues extends Omit<CaseFields, 'hourlyRate' | 'flatFee' | 'rates'> {
  clientMatterId: string;
  hourlyRate: string;
  flatFee: string;
  rates: { userId: string; rate: string }[];
}

export const CASE_STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

export const BLANK_CASE: Omit<CaseValues, 'clientId'> = {
  title: '',
  matterNo: '',
  clientMatterId: '',
  billingType: 'hourly',
  hourlyRate: '',
  flatFee: '',
  rates: [],
  status: 'open',
};

export function caseFormSchema({ money }: TypedNumbers): z.ZodType<CaseFields, CaseValues> {
  const fields = caseFieldsSchema
    .extend({
      hourlyRate: money.pipe(caseFieldsSchema.shape.hourlyRate),
      flatFee: money.pipe(caseFieldsSchema.shape.flatFee),
      rates: z.array(z.object({ userId: z.string(), rate: money.pipe(rateSchema) })),
    })
    .superRefine((values, context) => {
      const message = flatFeeProblem(values);
      if (message) context.addIssue({ code: 'custom', path: ['flatFee'], message });
    });
  return z.transform<CaseValues, unknown>(withoutHiddenFields).pipe(fields);
}

export function toCaseValues(matter: Case, { money }: TypedNumbers): CaseValues {
  return {
    ...matter,
    clientMatterId: matter.clientMatterId ?? '',
    hourlyRate: money.encode(matter.hourlyRate),
    flatFee: money.encode(matter.flatFee),
    rates: matter.rates.map(({ userId, rate }) => ({ userId, rate: money.encode(rate) })),
  };
}

export function couldReprice(saved: Case, changes: Partial<CaseFields>): boolean {
  const { billingType = saved.billingType } = changes;
  const hasNewRates = 'hourlyRate' in changes || 'rates' in changes;
  return hasNewRates && billingType === 'hourly' && saved.unbilled.timeEntryCount > 0;
}

/** What was typed for the other billing type is out of sight, so it is neither checked nor saved. */
function withoutHiddenFields(values: CaseValues): CaseValues {
  if (values.billingType === 'hourly') return { ...values, flatFee: '' };
  return { ...values, hourlyRate: '', rates: [] };
}

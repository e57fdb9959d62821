import type { TimeEntry } from '@feenote/domain/api/entries';
import { timeAmount } from '@feenote/domain/billing/amounts';
import { useWatch } from 'react-hook-form';

import type { FormControl } from '@/components/form/field-props';
import { type ExpectedRate, expectedRate } from '@/features/entries/expected-rate';
import { usePricing } from '@/features/entries/hooks/usePricing';
import { useFormats } from '@/services/useFormats';

import { type Rounding, type TimeValues, typedMinutes } from '../time-form';

interface LiveCharge {
  /** Null where the time carries no charge. */
  rate: ExpectedRate | null;
  working: string;
  value: string;
}

/** What the entry comes to, as the form stands. */
export function useLiveCharge(
  control: FormControl<TimeValues>,
  saved: TimeEntry | null,
  round: Rounding,
): LiveCharge {
  const { hours: formatHours, money, typed } = useFormats();
  const { me, cases } = usePricing();
  const [caseId, hours, minutes, billable, overrideText] = useWatch({
    control,
    name: ['caseId', 'hours', 'minutes', 'billable', 'rateOverride'],
  });

  const matter = cases.get(caseId);
  const billedMinutes = round(typedMinutes({ hours, minutes }, typed));
  const duration = formatHours(billedMinutes);
  if (!billable) return { rate: null, working: 'Non-billable', value: duration };
  if (!matter) return { rate: null, working: 'Billable', value: duration };
  if (matter.billingType === 'flat') return { rate: null, working: 'Flat fee', value: duration };

  const rateOverride = typed.money.safeDecode(overrideText).data ?? null;
  const rate = expectedRate({ caseId, rateOverride }, saved, matter, me);
  if (rate.rate === null) return { rate, working: 'Billable', value: duration };

  const amount = timeAmount({ minutes: billedMinutes, rate: rate.rate, billable });
  return { rate, working: `${duration} × ${money(rate.rate)}`, value: money(amount) };
}

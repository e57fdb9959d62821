import type { TimeEntryFields } from '@feenote/domain/api/entries';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useModalForm } from '@/components/form/useModalForm';
import { CaseField } from '@/features/cases/components/CaseField';
import { SaveBar } from '@/features/entries/components/SaveBar';
import { useEntryActions } from '@/features/entries/hooks/useEntryActions';
import { useFirmBasics, useIsAdmin } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { type LocalRecord, serverRecord, shownFields } from '@/storage/local-record';

import { useLastCodes } from '../hooks/useLastCodes';
import { useLiveCharge } from '../hooks/useLiveCharge';
import { createRounding, timeFormSchema, toTimeValues } from '../time-form';
import { BillingFields } from './BillingFields';
import { WhenFields } from './WhenFields';

interface Props {
  opened: LocalRecord<'timeEntry'>;
  initial: TimeEntryFields;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Shown below them. Its `close` does not ask about typed input. */
  renderDiscard?: (close: () => void) => ReactNode;
  onSaved?: () => void;
}

export function TimeForm({ opened, initial, notice, renderDiscard, onSaved }: Props): ReactNode {
  const { typed } = useFormats();
  const isAdmin = useIsAdmin();
  const existing = shownFields(opened);
  const round = createRounding(useFirmBasics().billingIncrement, existing?.minutes);
  // A timekeeper sends no override, and the server keeps the one that an admin set.
  const rateOverride = isAdmin ? initial.rateOverride : null;
  const lastCodesOn = useLastCodes();
  const codes = existing ? {} : lastCodesOn(initial.caseId);

  const form = useModalForm(
    timeFormSchema(typed, round),
    toTimeValues({ ...initial, ...codes, rateOverride }, typed),
  );
  const { control } = form;
  const { save, remove } = useEntryActions(opened, form, onSaved);
  const { rate, working, value } = useLiveCharge(control, serverRecord(opened), round);

  /** A new entry's codes follow its case, unless the person has chosen others. */
  function suggestCodes(caseId: string): void {
    if (existing) return;
    const suggested = lastCodesOn(form.getValues('caseId'));
    const next = lastCodesOn(caseId);
    for (const name of ['taskCode', 'activityCode'] as const) {
      if (form.getValues(name) === suggested[name]) form.setValue(name, next[name]);
    }
  }

  return (
    <FormBody control={control} footer={<SaveBar working={working} value={value} onSave={save} />}>
      {notice}
      <CaseField control={control} name="caseId" label="Case" beforePick={suggestCodes} />
      <WhenFields form={form} round={round} />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What did you work on?"
        multiline
      />
      <BillingFields control={control} rate={rate} />
      {existing && <Button label="Delete entry" variant="danger" onPress={remove} />}
      {renderDiscard?.(form.finish)}
    </FormBody>
  );
}

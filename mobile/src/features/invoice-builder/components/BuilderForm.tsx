import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormBody } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { Fact } from '@/components/layout/Fact';
import { Grid } from '@/components/layout/Grid';
import { useRoom } from '@/components/layout/useRoom';
import { TextButton } from '@/components/TextButton';
import { Totals } from '@/features/invoices/components/Totals';
import { useFormats } from '@/services/useFormats';

import { useBuilder } from '../hooks/useBuilder';
import type { Materials } from '../queries';
import { BilledCase } from './BilledCase';
import { EntryChecklist } from './EntryChecklist';
import { FlatFeeGroup } from './FlatFeeGroup';
import { TermsFields } from './TermsFields';
import { UnpricedNotice } from './UnpricedNotice';

interface Props {
  title: string;
  materials: Materials;
  onChangeCase: () => void;
}

const ROOM_FOR_WORKING = 280;

export function BuilderForm({ title, materials, onChangeCase }: Props): ReactNode {
  const { control, selection, preview, saveDraft, saveAndFinalize } = useBuilder(materials);
  const { money } = useFormats();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasLargeText = useRoom() < ROOM_FOR_WORKING;
  const { matter, draft } = materials;
  const { sums } = selection;
  const hasWorking = sums.discount > 0 || sums.tax > 0;

  // Where room is short, the whole working in the footer would hide the fields.
  const footer = (
    <>
      {isTyping || hasLargeText ? (
        <Fact label="Total" value={money(sums.total)} strong />
      ) : (
        <Totals sums={sums} />
      )}
      <Grid minWidth={90}>
        <Button label="Save draft" variant="secondary" onPress={saveDraft} />
        <Button label="Finalize" onPress={saveAndFinalize} disabled={!selection.hasLines} />
      </Grid>
    </>
  );
  return (
    <FormScreen title={title} action={<TextButton label="Preview" onPress={preview} />}>
      <FormBody control={control} footer={footer}>
        <BilledCase control={control} matter={matter} onChange={draft ? undefined : onChangeCase} />
        <Grid minWidth={140}>
          <DateField control={control} name="periodStart" label="From" />
          <DateField control={control} name="periodEnd" label="To" />
        </Grid>
        {matter.billingType === 'flat' && <FlatFeeGroup control={control} matter={matter} />}
        <UnpricedNotice ticked={selection.ticked} />
        <EntryChecklist control={control} selection={selection} materials={materials} />
        <TermsFields control={control} />
        {hasLargeText && hasWorking && <Totals sums={sums} />}
      </FormBody>
    </FormScreen>
  );
}

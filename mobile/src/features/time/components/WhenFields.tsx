import { LIMITS } from '@feenote/domain/limits';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Chip } from '@/components/form/Chip';
import { DateField } from '@/components/form/DateField';
import { FieldNote } from '@/components/form/FieldNote';
import { NumberField } from '@/components/form/NumberField';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { Column } from '@/components/layout/Column';
import { Grid } from '@/components/layout/Grid';
import { Row } from '@/components/layout/Row';
import { useFirmBasics } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import { type Rounding, type TimeValues, toDurationValues, typedMinutes } from '../time-form';

interface Props {
  form: Pick<SchemaForm<TimeValues, unknown>, 'control' | 'setValue'>;
  round: Rounding;
}

const STEPS = [
  { label: '+6 min', minutes: 6 },
  { label: '+15 min', minutes: 15 },
  { label: '+30 min', minutes: 30 },
  { label: '+1 h', minutes: 60 },
];

/** The date and the duration, with any rounding spelled out before it is saved. */
export function WhenFields({ form: { control, setValue }, round }: Props): ReactNode {
  const formats = useFormats();
  const { billingIncrement } = useFirmBasics();
  const { errors, isSubmitted } = useFormState({ control });
  const [hours, minutes] = useWatch({ control, name: ['hours', 'minutes'] });
  const worked = typedMinutes({ hours, minutes }, formats.typed);
  const isRounded = round(worked) !== worked && worked <= LIMITS.minutes;
  const roundingNote = `Rounded up to ${formats.hours(round(worked))}: the firm bills in steps of ${billingIncrement} minutes.`;

  function add(step: number): void {
    const duration = toDurationValues(worked + step);
    setValue('hours', duration.hours, { shouldDirty: true, shouldValidate: isSubmitted });
    setValue('minutes', duration.minutes, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  const durationField = { control, placeholder: '0', hidesError: true };
  return (
    <Column gap="small">
      <Grid minWidth={140}>
        <DateField control={control} name="date" label="Date" />
        <Grid minWidth={60}>
          <NumberField
            {...durationField}
            typed={formats.typed.hours}
            name="hours"
            label="Hours"
            alsoChecks="minutes"
          />
          <NumberField
            {...durationField}
            typed={formats.typed.minutes}
            name="minutes"
            label="Minutes"
            inputMode="numeric"
          />
        </Grid>
      </Grid>
      <FieldNote
        error={errors.hours?.message ?? errors.minutes?.message}
        hint={isRounded ? roundingNote : undefined}
      />
      <Row wrap>
        {STEPS.map((step) => (
          <Chip key={step.label} label={step.label} onPress={() => add(step.minutes)} />
        ))}
      </Row>
    </Column>
  );
}

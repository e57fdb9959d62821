import { type Day, localDay, localNoon } from '@feenote/domain/days';
import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateButton } from './DateButton';
import type { FieldProps } from './field-props';
import { FieldNote } from './FieldNote';
import { TimeButton } from './TimeButton';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  hidesTime: boolean;
  afterPick?: (earlierInstant: string) => void;
}

/** An instant, picked as a date and a time on the phone's clock. */
export function DateTimeField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, label, hint, hidesTime, afterPick } = props;
  const { field, fieldState } = useController({ control, name });
  const shown = new Date(field.value);

  function pick(day: Day, time: Date): void {
    const clock = { hours: time.getHours(), minutes: time.getMinutes() };
    const instant = set(localNoon(day), clock).toISOString();
    field.onChange(instant);
    afterPick?.(shown.toISOString());
  }

  return (
    <Column gap="tiny">
      <Grid minWidth={140}>
        <DateButton
          label={`${label} date`}
          day={localDay(shown)}
          onPick={(day) => pick(day, shown)}
        />
        {!hidesTime && (
          <TimeButton
            label={`${label} time`}
            time={shown}
            onPick={(time) => pick(localDay(shown), time)}
          />
        )}
      </Grid>
      <FieldNote hint={hint} error={fieldState.error?.message} />
    </Column>
  );
}

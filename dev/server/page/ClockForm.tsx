import { format } from 'date-fns/format';
import type { VNode } from 'preact';

import { Field } from '../../../server/src/pages/Field.tsx';
import { MOST_DAYS_AT_ONCE } from '../clock.ts';

export function ClockForm({ now }: { now: Date }): VNode {
  return (
    <>
      <div>
        <strong>{format(now, 'PPPPp')}</strong>
        <p class="quiet">Restart the server to return to today.</p>
      </div>
      <form class="control" method="post" action="/dev/forms/clock">
        <Field
          label="Days to move forward"
          name="advanceDays"
          type="number"
          min={1}
          max={MOST_DAYS_AT_ONCE}
          value={1}
          required
        />
        <button class="button plain">Move</button>
      </form>
    </>
  );
}

import type { CaseBasics } from '@feenote/domain/api/cases';
import { totalMinutes } from '@feenote/domain/billing/duration';
import { formatCount } from '@feenote/domain/formats';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Figure } from '@/components/layout/Figure';
import { figureWidth } from '@/components/layout/figure-width';
import { Grid } from '@/components/layout/Grid';
import { totalOfEntries } from '@/features/entries/entry-summary';
import { useIsAdmin } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { useTheme } from '@/theme/theme';

import type { UnbilledEntries } from '../hooks/useUnbilledEntries';

interface Props {
  matter: CaseBasics;
  unbilled: UnbilledEntries;
}

const NOT_YET_KNOWN = { value: '–', note: 'Loading' };

export function UnbilledFigures({ matter, unbilled: { entries, status } }: Props): ReactNode {
  const { space } = useTheme();
  const { hours, money } = useFormats();
  const isAdmin = useIsAdmin();
  const [time, expenses] = partition(entries, (entry) => entry.local.kind === 'timeEntry');
  const whose = isAdmin && status !== 'phoneOnly' ? 'Unbilled' : 'Your unbilled';
  const isWaiting = isAdmin && status === 'loading';

  const timeFigure =
    matter.billingType === 'flat'
      ? { value: hours(totalMinutes(time)), note: 'In the flat fee' }
      : { value: money(totalOfEntries(time)), note: hours(totalMinutes(time)) };
  const expenseFigure = {
    value: money(totalOfEntries(expenses)),
    note: formatCount(expenses.length, 'item'),
  };

  return (
    <Grid minWidth={figureWidth(timeFigure.value, expenseFigure.value) + 2 * space.edge}>
      <Card fill>
        <Figure label={`${whose} time`} {...(isWaiting ? NOT_YET_KNOWN : timeFigure)} />
      </Card>
      <Card fill>
        <Figure label={`${whose} expenses`} {...(isWaiting ? NOT_YET_KNOWN : expenseFigure)} />
      </Card>
    </Grid>
  );
}

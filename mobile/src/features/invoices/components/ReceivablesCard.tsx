import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Figure } from '@/components/layout/Figure';
import { figureWidth } from '@/components/layout/figure-width';
import { Grid } from '@/components/layout/Grid';
import { useFormats } from '@/services/useFormats';

import { useReceivables } from '../queries';

export function ReceivablesCard({ onShowExcess }: { onShowExcess: () => void }): ReactNode {
  const { money } = useFormats();
  const { data: sums } = useReceivables();
  const outstanding = sums ? money(sums.outstanding) : '–';
  const overdue = sums ? money(sums.overdue) : '–';
  return (
    <>
      <Card>
        <Grid minWidth={figureWidth(outstanding, overdue)}>
          <Figure label="Outstanding" value={outstanding} />
          <Figure label="Overdue" value={overdue} color={sums?.overdue ? 'bad' : 'text'} />
        </Grid>
      </Card>
      {sums && sums.excess > 0 && (
        <Notice
          tone="caution"
          message={`Clients paid ${money(sums.excess)} that they do not owe`}
          onPress={onShowExcess}
        />
      )}
    </>
  );
}

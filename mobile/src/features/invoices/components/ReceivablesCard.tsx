import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Figure } from '@/components/layout/Figure';
import { Grid } from '@/components/layout/Grid';
import { useFormats } from '@/services/useFormats';

import { useReceivables } from '../queries';

export function ReceivablesCard({ onShowExcess }: { onShowExcess: () => void }): ReactNode {
  const { money } = useFormats();
  const { data: sums } = useReceivables();
  return (
    <>
      <Card>
        <Grid minWidth={110}>
          <Figure label="Outstanding" value={sums ? money(sums.outstanding) : '–'} />
          <Figure
            label="Overdue"
            value={sums ? money(sums.overdue) : '–'}
            color={sums?.overdue ? 'bad' : 'text'}
          />
        </Grid>
      </Card>
      {sums && sums.excess > 0 && (
        <Notice
          tone="caution"
          message={`${money(sums.excess)} was paid that clients do not owe`}
          onPress={onShowExcess}
        />
      )}
    </>
  );
}

import type { InvoiceLine } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/components/join-details';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { type ScreenFormats, useFormats } from '@/services/useFormats';
import { themedStyles } from '@/theme/theme';

/** A line with its whole description, which is what a biller comes here to proofread. */
export function LineRow({ line }: { line: InvoiceLine }): ReactNode {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <View style={styles.line} accessible>
      <Text variant="label" color="quiet">
        {joinDetails(formats.shortDay(line.date), line.category ?? line.timekeeper)}
      </Text>
      <Text variant="detail">{line.description}</Text>
      <Row align="flex-end">
        <Column flex={1}>
          <Text variant="caption" color="quiet" tabular>
            {workingOf(line, formats)}
          </Text>
        </Column>
        <Text variant="strong" tabular>
          {formats.money(line.amount)}
        </Text>
      </Row>
    </View>
  );
}

function workingOf(line: InvoiceLine, { hours, money, number }: ScreenFormats): string {
  if (line.kind === 'flat') return 'Flat fee';
  const quantity = line.kind === 'time' ? hours(line.minutes) : number(line.quantity);
  return `${quantity} × ${money(line.rate)}`;
}

const useStyles = themedStyles(({ space }) => ({
  line: { gap: space.tiny, paddingHorizontal: space.edge, paddingVertical: space.medium },
}));

import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import type { Action } from '@/components/useAction';

interface Props {
  /** How the value comes about: `1.5 h × $200.00`. */
  working: string;
  value: string;
  onSave: Action;
  disabled?: boolean;
}

// The bar rides on the keyboard, so it must stay low enough to leave the fields some room.
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.4 };

/** The foot of a capture form: its live amount beside Save. */
export function SaveBar({ working, value, onSave, disabled }: Props): ReactNode {
  return (
    <Row>
      <Column gap="tiny" flex={5}>
        <Text variant="label" color="quiet" {...ONE_LINE}>
          {working}
        </Text>
        <Text variant="headline" tabular {...ONE_LINE}>
          {value}
        </Text>
      </Column>
      <Column flex={4}>
        <Button label="Save" onPress={onSave} disabled={disabled} />
      </Column>
    </Row>
  );
}

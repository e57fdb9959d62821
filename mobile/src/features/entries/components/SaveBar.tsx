import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Column } from '@/components/layout/Column';
import { Figure } from '@/components/layout/Figure';
import { Row } from '@/components/layout/Row';
import type { Action } from '@/components/useAction';

interface Props {
  /** How the value comes about: `1.5 h × $200.00`. */
  working: string;
  value: string;
  onSave: Action;
  disabled?: boolean;
}

/** The foot of a capture form: its live amount beside Save. */
export function SaveBar({ working, value, onSave, disabled }: Props): ReactNode {
  return (
    <Row>
      <Column flex={5}>
        <Figure label={working} value={value} />
      </Column>
      <Column flex={4}>
        <Button label="Save" onPress={onSave} disabled={disabled} />
      </Column>
    </Row>
  );
}

import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/layout/ActionTile';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/layout/Sheet';

export function AddSheet({ onClose }: { onClose: () => void }): ReactNode {
  function open(form: Href): void {
    onClose();
    router.push(form);
  }
  return (
    <Sheet onClose={onClose}>
      <Row>
        <ActionTile icon="time-outline" label="Time" onPress={() => open('/time-form')} />
        <ActionTile icon="receipt-outline" label="Expense" onPress={() => open('/expense-form')} />
      </Row>
    </Sheet>
  );
}

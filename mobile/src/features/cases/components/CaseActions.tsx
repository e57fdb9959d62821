import type { CaseBasics } from '@feenote/domain/api/cases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/layout/ActionTile';
import { Row } from '@/components/layout/Row';
import { useIsAdmin } from '@/services/session/useAccount';

export function CaseActions({ matter }: { matter: CaseBasics }): ReactNode {
  const isAdmin = useIsAdmin();
  const isOpen = matter.status === 'open';
  if (!isOpen && !isAdmin) return null;

  function open(pathname: '/time-form' | '/expense-form' | '/invoice-builder'): void {
    router.navigate({ pathname, params: { caseId: matter.id } });
  }

  return (
    <Row>
      {isOpen && (
        <ActionTile icon="time-outline" label="Log time" onPress={() => open('/time-form')} />
      )}
      {isOpen && (
        <ActionTile
          icon="receipt-outline"
          label="Add expense"
          onPress={() => open('/expense-form')}
        />
      )}
      {isAdmin && (
        <ActionTile
          icon="document-text-outline"
          label="Create invoice"
          onPress={() => open('/invoice-builder')}
        />
      )}
    </Row>
  );
}

import type { Case, CaseBasics } from '@feenote/domain/api/cases';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

import { hasBilling } from '../queries';

interface Props {
  matter: Case | CaseBasics;
  hidesClient?: boolean;
  onPress?: () => void;
}

export function CaseRow({ matter, hidesClient, onPress }: Props): ReactNode {
  const { money } = useFormats();
  const unbilled = hasBilling(matter) ? matter.unbilled.total : 0;
  const balance = hasBilling(matter) ? matter.balance : 0;
  const details = joinDetails(
    !hidesClient && matter.clientName,
    matter.matterNo,
    matter.status === 'closed' && 'Closed',
  );
  return (
    <ListRow
      title={matter.title}
      subtitle={compact([details, balance > 0 && `${money(balance)} outstanding`])}
      {...(unbilled > 0 ? { amount: money(unbilled), value: 'unbilled' } : { chevron: true })}
      onPress={onPress ?? (() => router.navigate(`/cases/${matter.id}`))}
    />
  );
}

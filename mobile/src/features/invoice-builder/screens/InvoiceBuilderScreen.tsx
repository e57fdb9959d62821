import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { BuilderForm } from '../components/BuilderForm';
import { CasesToBill } from '../components/CasesToBill';
import { useMaterials } from '../queries';

export function InvoiceBuilderScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; caseId?: string }>();
  const [caseId, setCaseId] = useState(params.caseId);
  return (
    <FormScreen title={params.id ? 'Edit draft' : 'New invoice'}>
      {caseId ? (
        <Builder caseId={caseId} draftId={params.id} onChangeCase={() => setCaseId(undefined)} />
      ) : (
        <CasesToBill onPick={setCaseId} />
      )}
    </FormScreen>
  );
}

interface BuilderProps {
  caseId: string;
  draftId?: string;
  onChangeCase: () => void;
}

function Builder({ caseId, draftId, onChangeCase }: BuilderProps): ReactNode {
  const query = useMaterials(caseId, draftId);
  return (
    <Loaded query={query}>
      {(materials) => <BuilderForm materials={materials} onChangeCase={onChangeCase} />}
    </Loaded>
  );
}

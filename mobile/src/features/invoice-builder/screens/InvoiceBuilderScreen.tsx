import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Loading } from '@/components/feedback/Loading';
import { FormScreen } from '@/components/form/FormScreen';

import { BuilderForm } from '../components/BuilderForm';
import { CasesToBill } from '../components/CasesToBill';
import { useMaterials } from '../queries';

export function InvoiceBuilderScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; caseId?: string }>();
  const [caseId, setCaseId] = useState(params.caseId);
  const title = params.id ? 'Edit draft' : 'New invoice';
  if (!caseId) {
    return (
      <FormScreen title={title}>
        <CasesToBill onPick={setCaseId} />
      </FormScreen>
    );
  }
  return (
    <Builder
      title={title}
      caseId={caseId}
      draftId={params.id}
      onChangeCase={() => setCaseId(undefined)}
    />
  );
}

interface BuilderProps {
  title: string;
  caseId: string;
  draftId?: string;
  onChangeCase: () => void;
}

function Builder({ title, caseId, draftId, onChangeCase }: BuilderProps): ReactNode {
  const { data, error, refetch } = useMaterials(caseId, draftId);
  if (data) return <BuilderForm title={title} materials={data} onChangeCase={onChangeCase} />;
  return (
    <FormScreen title={title}>
      {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <Loading />}
    </FormScreen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Loading } from '@/components/feedback/Loading';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { TextButton } from '@/components/TextButton';
import { useAccount, useIsAdmin } from '@/services/session/useAccount';

import { CaseDetail } from '../components/CaseDetail';
import { useCase } from '../queries';

export function CaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAdmin = useIsAdmin();
  const { data, error, refetch } = useCase(id);
  const copy = useStore(useAccount().records.cases.store, (cases) => cases.get(id));
  const matter = data ?? copy;
  const edit = (): void => router.navigate({ pathname: '/case-form', params: { id } });

  return (
    <Screen>
      <Header title="Case" action={isAdmin && <TextButton label="Edit" onPress={edit} />} />

      {matter && <CaseDetail matter={matter} />}
      {!matter && (error ? <ErrorState error={error} onRetry={() => refetch()} /> : <Loading />)}
    </Screen>
  );
}

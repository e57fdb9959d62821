import { accountingSchema, type Choice } from '@feenote/domain/api/accounting';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { ACCOUNTING_URL } from '../queries';

export function CompanyChoice({ companies }: { companies: Choice[] }): ReactNode {
  const change = useOnlineChange();

  function choose(companyId: string): Promise<unknown> {
    return change((api) => api.post(`${ACCOUNTING_URL}/company`, accountingSchema, { companyId }));
  }

  return (
    <>
      <Text variant="detail" color="quiet">
        Which organization holds this firm’s books?
      </Text>
      {companies.map(({ id, name }) => (
        <Button key={id} label={name} variant="secondary" onPress={() => choose(id)} />
      ))}
    </>
  );
}

import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { BooksForm } from '../components/BooksForm';
import { useAccounting, useSetupForm } from '../queries';

export function BooksFormScreen(): ReactNode {
  const query = useSetupForm();
  const isFirstTime = useAccounting().data?.step === 'setUp';
  return (
    <FormScreen title="Sync settings">
      <Loaded query={query}>
        {(setup) => <BooksForm setup={setup} isFirstTime={isFirstTime} />}
      </Loaded>
    </FormScreen>
  );
}

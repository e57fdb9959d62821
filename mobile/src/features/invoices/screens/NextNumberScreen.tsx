import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { NextNumberForm } from '../components/NextNumberForm';
import { useNumbering } from '../queries';

export function NextNumberScreen(): ReactNode {
  const query = useNumbering();
  return (
    <FormScreen title="Invoice number">
      <Loaded query={query}>{(numbering) => <NextNumberForm numbering={numbering} />}</Loaded>
    </FormScreen>
  );
}

import { accountingSchema, type Choice, companyChoiceSchema } from '@feenote/domain/api/accounting';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { SelectField } from '@/components/form/SelectField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { optionOf } from '../books-form';
import { ACCOUNTING_URL } from '../queries';

const choiceFormSchema = companyChoiceSchema.extend({
  companyId: companyChoiceSchema.shape.companyId.min(1, 'Choose an organization.'),
});

export function CompanyChoice({ companies }: { companies: Choice[] }): ReactNode {
  const change = useOnlineChange();
  const { control, submit } = useSchemaForm(choiceFormSchema, { companyId: '' });

  function choose(choice: { companyId: string }): Promise<unknown> {
    return change((api) => api.post(`${ACCOUNTING_URL}/company`, accountingSchema, choice));
  }

  return (
    <>
      <SelectField
        control={control}
        name="companyId"
        label="Organization"
        hint="The one that holds this firm’s books."
        options={companies.map(optionOf)}
      />
      <FormError control={control} />
      <Button label="Continue" onPress={() => submit(choose)} />
    </>
  );
}

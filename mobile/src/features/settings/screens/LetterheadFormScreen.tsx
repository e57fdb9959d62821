import { type Firm, type FirmChanges, firmChangesSchema } from '@feenote/domain/api/firm';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Loaded } from '@/components/feedback/Loaded';
import { EmailField } from '@/components/form/EmailField';
import { FormBody } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useModalForm } from '@/components/form/useModalForm';
import { Text } from '@/components/Text';

import { useFirm, useSaveFirm } from '../queries';

export function LetterheadFormScreen(): ReactNode {
  const query = useFirm();
  return (
    <FormScreen title="Letterhead">
      <Loaded query={query}>{(firm) => <LetterheadForm firm={firm} />}</Loaded>
    </FormScreen>
  );
}

function LetterheadForm({ firm }: { firm: Firm }): ReactNode {
  const saveFirm = useSaveFirm(firm);
  const { control, submit, finish } = useModalForm(firmChangesSchema, {
    name: firm.name,
    address: firm.address ?? '',
    phone: firm.phone ?? '',
    email: firm.email ?? '',
    taxId: firm.taxId ?? '',
    paymentInstructions: firm.paymentInstructions ?? '',
  });

  async function save(fields: FirmChanges): Promise<void> {
    await saveFirm(fields);
    finish('Letterhead saved');
  }

  return (
    <FormBody control={control} footer={<Button label="Save" onPress={() => submit(save)} />}>
      <Text variant="detail" color="quiet">
        New invoices print these. Final ones stay as they were issued.
      </Text>
      <TextField control={control} name="name" label="Firm name" autoCapitalize="words" />
      <TextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        multiline
      />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      <EmailField control={control} name="email" label="E-mail" />
      <TextField
        control={control}
        name="taxId"
        label="Tax ID"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="paymentInstructions"
        label="Payment instructions"
        placeholder="Where to send a check or a transfer"
        multiline
      />
    </FormBody>
  );
}

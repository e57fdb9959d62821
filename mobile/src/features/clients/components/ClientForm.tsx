import type { Client } from '@feenote/domain/api/clients';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmailField } from '@/components/form/EmailField';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/layout/Section';

import { EmailChangeNotice } from './EmailChangeNotice';
import { useClientForm } from '../hooks/useClientForm';

export function ClientForm({ client }: { client?: Client }): ReactNode {
  const { control, suggestCode, save, remove } = useClientForm(client);
  return (
    <FormBody control={control} footer={<Button label="Save" onPress={save} />}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!client}
        onBlur={suggestCode}
      />
      <TextField
        control={control}
        name="code"
        label="Client code"
        hint="Your own short reference for this client."
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      <Section title="Contact (optional)">
        <EmailField control={control} name="email" label="E-mail" />
        {client && <EmailChangeNotice client={client} control={control} />}
        <TextField control={control} name="phone" label="Phone" inputMode="tel" />
        <TextField
          control={control}
          name="address"
          label="Billing address"
          autoCapitalize="words"
          multiline
        />
      </Section>
      {client && <Button label="Delete client" variant="danger" onPress={() => remove(client)} />}
    </FormBody>
  );
}

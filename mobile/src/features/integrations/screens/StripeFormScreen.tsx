import { integrationSchema, stripeKeySchema } from '@feenote/domain/api/integrations';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormBody } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useModalForm } from '@/components/form/useModalForm';
import { Section } from '@/components/layout/Section';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { StripeKeySteps } from '../components/StripeKeySteps';

export function StripeFormScreen(): ReactNode {
  const change = useOnlineChange();
  const { control, submit, setError, finish } = useModalForm(stripeKeySchema, { apiKey: '' });

  async function connect(key: { apiKey: string }): Promise<void> {
    const { provider, lastError } = await change((api) =>
      api.post('/integrations/payments/connect', integrationSchema, key),
    );
    if (!provider && lastError) setError('apiKey', { message: lastError }, { shouldFocus: true });
    else finish('Stripe connected');
  }

  return (
    <FormScreen title="Connect Stripe">
      <FormBody
        control={control}
        footer={<Button label="Connect" onPress={() => submit(connect)} />}
      >
        <Notice
          tone="accent"
          icon="information-circle-outline"
          title="For earned fees only"
          message="Have Stripe pay into your operating account. Never take retainers or trust money this way."
        />
        <StripeKeySteps />
        <Section title="3. Paste it here">
          <TextField
            control={control}
            name="apiKey"
            label="Restricted key"
            placeholder="rk_…"
            hint="Kept encrypted on your server, and never on this phone."
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        </Section>
      </FormBody>
    </FormScreen>
  );
}

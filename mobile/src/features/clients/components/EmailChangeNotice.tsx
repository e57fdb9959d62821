import type { Client, ClientFields } from '@feenote/domain/api/clients';
import { emailSchema } from '@feenote/domain/api/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/feedback/Notice';
import type { FormControl } from '@/components/form/field-props';

interface Props {
  client: Client;
  control: FormControl<Record<keyof ClientFields, string>>;
}

export function EmailChangeNotice({ client, control }: Props): ReactNode {
  const typed = useWatch({ control, name: 'email' });
  if (!client.portalEnabled || emailSchema.safeParse(typed).data === client.email) return null;
  return (
    <Notice
      tone="caution"
      message="Changing the e-mail ends this client’s portal access. Invite them again after you save."
    />
  );
}

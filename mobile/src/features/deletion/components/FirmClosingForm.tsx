import type { DeletionOutlook } from '@feenote/domain/api/deletion';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/feedback/show-toast';
import { FormError } from '@/components/form/FormError';
import { FormPage } from '@/components/form/FormPage';
import { PasswordField } from '@/components/form/PasswordField';
import { Section } from '@/components/layout/Section';
import { useFirmBasics } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import { Lead } from './Lead';
import { useErasureForm } from '../hooks/useErasureForm';

interface Props {
  outlook: DeletionOutlook;
  children: ReactNode;
}

export function FirmClosingForm({ outlook, children }: Props): ReactNode {
  const { name } = useFirmBasics();
  const day = useFormats().dayOfWeek(outlook.request?.eraseOn ?? outlook.eraseOn);
  const { control, request, cancel, eraseNow } = useErasureForm({
    subjectUrl: '/firm',
    eraseQuestion: {
      title: `Erase ${name} now?`,
      message:
        'Everyone is signed out, and all the firm’s records are erased. This cannot be undone.',
    },
    onCancelled: () => showToast('The firm stays open'),
  });

  if (!outlook.request) {
    return (
      <FormPage>
        <Lead
          title={`Close ${name}`}
          message={`Everything will be erased on ${day}, and the team is told today. Until then any admin can cancel.`}
        />
        {children}
        <PasswordField control={control} name="password" label="Confirm with your password" />
        <FormError control={control} />
        <Button label="Close the firm" variant="grave" onPress={request} />
      </FormPage>
    );
  }

  return (
    <FormPage>
      <Lead
        title="The firm is closing"
        message={`Everything will be erased on ${day}. The team has been told by mail.`}
      />
      <Button label="Keep the firm open" onPress={cancel} />
      {children}
      <Section title="Rather not wait?">
        <PasswordField control={control} name="password" label="Your password" />
        <FormError control={control} />
        <Button label="Erase now" variant="danger" onPress={eraseNow} />
      </Section>
    </FormPage>
  );
}

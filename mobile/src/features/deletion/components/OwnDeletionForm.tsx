import type { OwnOutlook } from '@feenote/domain/api/deletion';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/feedback/show-toast';
import { FormBody } from '@/components/form/FormBody';
import { PasswordField } from '@/components/form/PasswordField';
import { Grid } from '@/components/layout/Grid';
import { useCloseModal } from '@/components/useCloseModal';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import { Lead } from './Lead';
import { useErasureForm } from '../hooks/useErasureForm';

interface Props {
  outlook: OwnOutlook;
  children: ReactNode;
}

const ERASE_QUESTION = {
  title: 'Erase your account now?',
  message: 'You are signed out, and your data is wiped from this phone. This cannot be undone.',
};

export function OwnDeletionForm({ outlook, children }: Props): ReactNode {
  const { email } = useMe();
  const closeModal = useCloseModal();
  const day = useFormats().dayOfWeek(outlook.request?.eraseOn ?? outlook.eraseOn);
  const { control, request, cancel, eraseNow } = useErasureForm({
    subjectUrl: '/me',
    eraseQuestion: ERASE_QUESTION,
    onCancelled: () => {
      closeModal();
      showToast('Deletion canceled');
    },
  });

  if (!outlook.request) {
    return (
      <FormBody
        control={control}
        footer={<Button label="Request deletion" variant="grave" onPress={request} />}
      >
        <Lead
          title="Delete your account"
          message={`It will be erased on ${day}. Until then you can change your mind.`}
        />
        {children}
        <PasswordField control={control} name="password" label="Confirm with your password" />
      </FormBody>
    );
  }

  return (
    <FormBody
      control={control}
      footer={
        <Grid minWidth={170}>
          <Button label="Erase now" variant="danger" onPress={eraseNow} />
          <Button label="Keep my account" onPress={cancel} />
        </Grid>
      }
    >
      <Lead
        title="Deletion requested"
        message={`Your account will be erased on ${day}. A confirmation was mailed to ${email}.`}
      />
      {children}
      <PasswordField
        control={control}
        name="password"
        label="Your password"
        hint="Needed only to erase now."
      />
    </FormBody>
  );
}

import { deletionRequestSchema, passwordProofSchema } from '@feenote/domain/api/deletion';
import { noop } from 'es-toolkit/function';

import type { FormControl } from '@/components/form/field-props';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { noContent } from '@/services/api/api';
import { useAppServices } from '@/services/app-services';
import { useAccount } from '@/services/session/useAccount';

import { useRequestChange } from './useRequestChange';

interface Proof {
  password: string;
}

interface Options {
  subjectUrl: '/me' | '/firm';
  eraseQuestion: Pick<Question, 'title' | 'message'>;
  onCancelled: () => void;
}

interface ErasureForm {
  control: FormControl<Proof>;
  request: () => Promise<void>;
  cancel: () => Promise<void>;
  eraseNow: () => Promise<void>;
}

/** The steps that deleting one's account and closing the firm have in common. */
export function useErasureForm({ subjectUrl, eraseQuestion, onCancelled }: Options): ErasureForm {
  const { confirm } = useDevice();
  const { session } = useAppServices();
  const account = useAccount();
  const changeRequest = useRequestChange(subjectUrl);
  const { control, submit } = useSchemaForm(passwordProofSchema, { password: '' });
  const url = `${subjectUrl}/deletion-request`;

  function request(proof: Proof): Promise<void> {
    return changeRequest((api) => api.post(url, deletionRequestSchema, proof));
  }

  async function cancel(): Promise<void> {
    await changeRequest((api) => api.delete(url).then(() => null));
    onCancelled();
  }

  async function eraseNow(proof: Proof): Promise<void> {
    const question = { ...eraseQuestion, confirmLabel: 'Erase now', isDestructive: true };
    if (!(await confirm(question))) return;
    // A last chance for unsent work. The screen has warned of whatever cannot be sent.
    await account.sync.now().then(account.receipts.uploads.now).catch(noop);
    await account.api.post(`${url}/erase-now`, noContent, proof);
    await session.endErased(account.userId);
  }

  return { control, cancel, request: () => submit(request), eraseNow: () => submit(eraseNow) };
}

import type { Client } from '@feenote/domain/api/clients';
import { deletionRequestSchema } from '@feenote/domain/api/deletion';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/feedback/show-toast';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { DeclineForm } from './DeclineForm';
import { REQUESTS_URL } from '../queries';

interface Props {
  client: Client;
  requestId: string;
  onErased: () => void;
}

/** An admin's answer to a client's request. */
export function Decision({ client, requestId, onErased }: Props): ReactNode {
  const { confirm } = useDevice();
  const change = useOnlineChange();
  const [isDeclining, setIsDeclining] = useState(false);

  function answer(verb: 'approve' | 'decline', fields?: object): Promise<unknown> {
    const url = `${REQUESTS_URL}/${requestId}/${verb}`;
    return change((api) => api.post(url, deletionRequestSchema, fields));
  }

  async function approve(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Erase the data of ${client.name}?`,
      message: 'It is erased at once. This cannot be undone.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await answer('approve');
    onErased();
    showToast('The client’s data is erased');
  }

  if (isDeclining) {
    return (
      <DeclineForm
        client={client}
        decline={(fields) => answer('decline', fields)}
        onCancel={() => setIsDeclining(false)}
      />
    );
  }
  return (
    <>
      <Button label="Approve and erase" variant="grave" onPress={approve} />
      <Button label="Decline" variant="secondary" onPress={() => setIsDeclining(true)} />
    </>
  );
}

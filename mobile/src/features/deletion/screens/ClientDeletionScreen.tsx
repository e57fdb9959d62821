import type { Client } from '@feenote/domain/api/clients';
import { type ClientOutlook, clientOutlookSchema } from '@feenote/domain/api/deletion';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormPage } from '@/components/form/FormPage';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { clientUrl, useClient } from '@/features/clients/queries';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

import { AlsoHeldNotice } from '../components/AlsoHeldNotice';
import { ClientFate } from '../components/ClientFate';
import { DeadlineNotice } from '../components/DeadlineNotice';
import { Decision } from '../components/Decision';
import { DownloadRow } from '../components/DownloadRow';
import { Lead } from '../components/Lead';
import { LogRequestForm } from '../components/LogRequestForm';
import { useShareExport } from '../hooks/useShareExport';

export function ClientDeletionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const clientQuery = useClient(id);
  const outlookQuery = useOnlineRecord(`${clientUrl(id)}/deletion`, clientOutlookSchema);
  return (
    <Screen>
      <Header title="Data and deletion" />
      <Loaded query={clientQuery}>
        {(client) => (
          <Loaded query={outlookQuery}>
            {(outlook) => <ClientDeletion client={client} outlook={outlook} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

interface Props {
  client: Client;
  outlook: ClientOutlook;
}

function ClientDeletion({ client, outlook }: Props): ReactNode {
  const { request } = outlook;
  const { from } = useLocalSearchParams<{ from?: 'client' }>();
  const navigation = useNavigation();
  const download = useShareExport(clientUrl(client.id), 'client-data.zip');

  function leave(): void {
    const isScreenBehindGone = from === 'client' && !outlook.keepsRecords;
    if (navigation.isFocused()) router.dismiss(isScreenBehindGone ? 2 : 1);
  }

  return (
    <FormPage key={request?.id}>
      <Lead
        title={client.name}
        message="What goes and what stays if you approve a request to delete this client’s data."
      />
      {request && <DeadlineNotice request={request} />}
      <ClientFate outlook={outlook} />
      <AlsoHeldNotice services={outlook.alsoHeldBy} />
      <DownloadRow title="Download their data" download={download} />
      {request ? (
        <Decision client={client} requestId={request.id} onErased={leave} />
      ) : (
        <LogRequestForm clientId={client.id} />
      )}
    </FormPage>
  );
}

import type { Client, ClientBasics } from '@feenote/domain/api/clients';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/layout/ActionTile';
import { Row } from '@/components/layout/Row';
import { useOpenLink } from '@/components/useOpenLink';
import { threadHref } from '@/features/messages/thread-href';

interface Props {
  client: Client | ClientBasics;
  onEdit: () => void;
}

export function ClientActions({ client, onEdit }: Props): ReactNode {
  const openThread = (): void => router.navigate(threadHref(client.id));
  return (
    <Row>
      <ActionTile icon="chatbubbles-outline" label="Messages" onPress={openThread} />
      {'email' in client && <ContactTiles client={client} onEdit={onEdit} />}
    </Row>
  );
}

function ContactTiles({ client, onEdit }: Props & { client: Client }): ReactNode {
  const open = useOpenLink();
  const { email, phone } = client;
  const mailing = email
    ? { label: 'Send e-mail', onPress: () => open(mailtoLink(email)) }
    : { label: 'Add e-mail', onPress: onEdit };
  const calling = phone
    ? { label: 'Call client', onPress: () => open(`tel:${encodeURIComponent(phone)}`) }
    : { label: 'Add phone', onPress: onEdit };
  return (
    <>
      <ActionTile icon="mail-outline" {...mailing} />
      <ActionTile icon="call-outline" {...calling} />
    </>
  );
}

/** An address can hold signs, such as & and #, that mean something else in a link. */
function mailtoLink(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

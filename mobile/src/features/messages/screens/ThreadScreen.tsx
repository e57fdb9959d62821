import type { Message } from '@feenote/domain/api/messages';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { type FlatList, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { Header } from '@/components/layout/Header';
import { usePageStyles } from '@/components/layout/page-styles';
import { Screen } from '@/components/layout/Screen';
import { useClient, useClientCopy } from '@/features/clients/queries';

import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';

export function ThreadScreen(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const styles = usePageStyles();
  const client = useClient(clientId).data;
  const copy = useClientCopy(clientId);
  const list = useRef<FlatList<Message>>(null);
  return (
    <Screen>
      <Header title={(client ?? copy)?.name ?? 'Messages'} />
      <View style={[styles.margins, styles.gaps, { paddingBottom: 0 }]}>
        <OfflineBanner />
        {client?.portalEnabled === false && (
          <Notice
            tone="caution"
            message="This client cannot read messages until you invite them to the portal."
          />
        )}
      </View>
      <AboveKeyboard key={clientId}>
        <MessageList ref={list} clientId={clientId} />
        <Composer clientId={clientId} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      </AboveKeyboard>
    </Screen>
  );
}

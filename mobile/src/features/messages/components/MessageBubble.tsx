import type { Message } from '@feenote/domain/api/messages';
import { localDay } from '@feenote/domain/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { joinDetails } from '@/components/join-details';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';
import { useAccount } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';
import { themedStyles } from '@/theme/theme';

interface Props {
  message: Message;
  previous: Message | undefined;
}

/** One message, under its day if it is that day's first. */
export function MessageBubble({ message, previous }: Props): ReactNode {
  const styles = useStyles();
  const { namedDay, time } = useFormats();
  const today = useToday();
  const team = useStore(useAccount().records.team.store);
  const isOurs = message.sender === 'firm';
  const author = message.userId && team.get(message.userId)?.name;
  const opensDay = !previous || dayOf(previous) !== dayOf(message);

  return (
    <View style={styles.message}>
      {opensDay && (
        <Text variant="overline" color="quiet" align="center" role="heading">
          {namedDay(dayOf(message), today)}
        </Text>
      )}
      <Column gap="tiny" align={isOurs ? 'flex-end' : 'flex-start'}>
        <View style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
          <Text color={isOurs ? 'onAccent' : 'text'} selectable>
            {message.body}
          </Text>
        </View>
        <Text variant="label" color="quiet">
          {joinDetails(author, time(message.sentAt), isOurs && message.readAt && 'Read')}
        </Text>
      </Column>
    </View>
  );
}

function dayOf({ sentAt }: Message): string {
  return localDay(new Date(sentAt));
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  message: { gap: space.medium, paddingHorizontal: space.edge, paddingVertical: space.small },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.card,
  },
  ours: { borderBottomRightRadius: space.tiny, backgroundColor: colors.accent },
  theirs: {
    borderBottomLeftRadius: space.tiny,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

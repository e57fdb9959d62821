import type { Activity } from '@feenote/domain/api/activity';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { useAccount } from '@/services/session/useAccount';
import { useTheme } from '@/theme/theme';

import { activityPlace, activitySentence } from '../activity-sentence';
import { useOpenActivity } from '../hooks/useOpenActivity';

const ICONS: Record<Activity['entityType'], IconName> = {
  firm: 'business-outline',
  user: 'person-outline',
  client: 'people-outline',
  case: 'briefcase-outline',
  timeEntry: 'time-outline',
  expense: 'receipt-outline',
  invoice: 'document-text-outline',
  payment: 'card-outline',
  message: 'chatbubble-outline',
  integration: 'link-outline',
  deletionRequest: 'trash-outline',
  task: 'checkbox-outline',
  event: 'calendar-outline',
};

export function ActivityRow({ activity, when }: { activity: Activity; when: string }): ReactNode {
  const { userId } = useAccount();
  const { colors } = useTheme();
  const { open, isOpening } = useOpenActivity(activity);
  return (
    <ListRow
      leading={<IconTile icon={ICONS[activity.entityType]} tone={open ? 'accent' : 'quiet'} />}
      title={activitySentence(activity, userId)}
      isSentence
      subtitle={[joinDetails(when, activityPlace(activity))]}
      trailing={isOpening && <ActivityIndicator color={colors.accent} />}
      chevron={Boolean(open) && !isOpening}
      onPress={open}
    />
  );
}

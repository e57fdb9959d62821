import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { type Action, useAction } from '@/components/useAction';
import { useTheme } from '@/theme/theme';

interface Props {
  title: string;
  subtitle?: string;
  download: Action;
}

export function DownloadRow({ title, subtitle, download }: Props): ReactNode {
  const { colors } = useTheme();
  const { run, isRunning } = useAction(download);

  return (
    <Group>
      <ListRow
        leading={<IconTile icon="download-outline" />}
        title={title}
        subtitle={subtitle}
        trailing={isRunning && <ActivityIndicator color={colors.accent} />}
        chevron={!isRunning}
        onPress={run}
      />
    </Group>
  );
}

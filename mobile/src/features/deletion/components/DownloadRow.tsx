import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { useAction } from '@/components/useAction';
import { messageOf } from '@/services/api/errors';
import { useTheme } from '@/theme/theme';

interface Props {
  title: string;
  subtitle?: string;
  download: () => Promise<unknown>;
}

export function DownloadRow({ title, subtitle, download }: Props): ReactNode {
  const { colors } = useTheme();
  // Shown in place, since on iOS a form covers toasts.
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isRunning } = useAction(() => {
    setFailure(null);
    return download().catch((error: unknown) => setFailure(messageOf(error)));
  });
  return (
    <>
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
      {failure !== null && <Notice tone="bad" message={failure} />}
    </>
  );
}

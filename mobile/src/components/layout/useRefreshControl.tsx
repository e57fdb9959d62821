import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccount } from '@/services/session/useAccount';
import { useTheme } from '@/theme/theme';

import { useAction } from '../useAction';

/** Pull to refresh, which brings the whole account up to date. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { run, isRunning } = useAction(useAccount().catchUp);
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.quiet}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

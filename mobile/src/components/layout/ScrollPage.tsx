import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { usePageStyles } from './page-styles';
import { useRefreshControl } from './useRefreshControl';
import { OfflineBanner } from '../feedback/OfflineBanner';

/** The body of a signed-in screen that is not one long list. */
export function ScrollPage({ children }: { children: ReactNode }): ReactNode {
  const styles = usePageStyles();
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      contentContainerStyle={[styles.margins, styles.gaps]}
      refreshControl={refreshControl}
    >
      <OfflineBanner />
      {children}
    </ScrollView>
  );
}

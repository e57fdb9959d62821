import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { usePageStyles } from './page-styles';
import { useRefreshControl } from './useRefreshControl';
import { OfflineBanner } from '../feedback/OfflineBanner';

interface Props {
  /** A heading that scrolls away with the page. */
  top?: ReactNode;
  children: ReactNode;
}

/** The body of a signed-in screen that is not one long list. */
export function ScrollPage({ top, children }: Props): ReactNode {
  const styles = usePageStyles();
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      contentContainerStyle={[styles.margins, styles.gaps]}
      refreshControl={refreshControl}
    >
      {top}
      <OfflineBanner />
      {children}
    </ScrollView>
  );
}

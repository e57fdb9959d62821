import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Loading } from '@/components/feedback/Loading';
import { showToast } from '@/components/feedback/show-toast';
import { useOpenLink } from '@/components/useOpenLink';
import { useDevice } from '@/device/useDevice';
import { themedStyles } from '@/theme/theme';

import { destinationOf } from '../destination';
import { usePortalOrigins } from '../queries';
import { PortalFailure } from './PortalFailure';

export function PortalView({ path }: { path: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { apiUrl, WebView } = useDevice();
  const openLink = useOpenLink();
  const { data, error, refetch } = usePortalOrigins();
  if (!data) return error ? <PortalFailure onRetry={() => refetch()} /> : <Loading />;

  const navigate = (url: string): boolean => {
    const destination = destinationOf(url, data.origins);
    if (destination === 'otherApp') openLink(url);
    return destination === 'webView';
  };
  const cover = (content: ReactNode): ReactElement => <View style={styles.cover}>{content}</View>;

  return (
    <View style={{ flex: 1, marginBottom: insets.bottom }}>
      <WebView
        url={apiUrl + path}
        onNavigate={navigate}
        onDownloadFailure={() => showToast('That did not download. Try again.', 'bad')}
        renderLoading={() => cover(<Loading />)}
        renderFailure={(reload) => cover(<PortalFailure onRetry={reload} />)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
}));

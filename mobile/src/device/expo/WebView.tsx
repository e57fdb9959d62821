import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewProps } from '../device';
import { shareDownload } from './share-file';

export function WebView(props: WebViewProps): ReactNode {
  const { url, onNavigate, onDownloadFailure, renderLoading, renderFailure } = props;
  const [view, setView] = useState<NativeWebView | null>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (canGoBack) view?.goBack();
      return canGoBack;
    });
    return () => subscription.remove();
  }, [canGoBack, view]);

  return (
    <NativeWebView
      ref={setView}
      source={{ uri: url }}
      // The library's own list matches by prefix, and hands what it refuses to any app at all.
      originWhitelist={['*']}
      // A checkout draws its card fields and the bank's challenge in frames from other origins.
      // Android asks only about the page itself, and leaves `isTopFrame` out despite its type.
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || onNavigate(request.url)
      }
      onOpenWindow={({ nativeEvent }) => onNavigate(nativeEvent.targetUrl)}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      allowsBackForwardNavigationGestures
      // Android saves a download by itself. On iOS the app fetches it, with the page's cookies.
      sharedCookiesEnabled
      onFileDownload={({ nativeEvent }) => {
        shareDownload(nativeEvent.downloadUrl).catch(onDownloadFailure);
      }}
      // iOS may end the page while the client approves a payment in their bank's app.
      onContentProcessDidTerminate={() => view?.reload()}
      startInLoadingState
      renderLoading={renderLoading}
      renderError={() => renderFailure(() => view?.reload())}
    />
  );
}

import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '../device';

export function DocumentView({ html, label }: DocumentViewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      // The library hands what its own list refuses to other apps, so the refusing is done below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
    />
  );
}

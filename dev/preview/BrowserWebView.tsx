import type { ReactNode } from 'react';

import type { WebViewProps } from '@/device/device';

/** The portal and the checkout refuse to be framed, so a browser shows them in a tab. */
export function BrowserWebView({ url }: WebViewProps): ReactNode {
  return (
    <a
      href={url}
      target="_blank"
      rel="noreferrer"
      style={{ margin: 'auto', font: '16px system-ui' }}
    >
      Open this page in a new tab
    </a>
  );
}

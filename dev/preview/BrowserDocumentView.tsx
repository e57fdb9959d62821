import type { ReactNode } from 'react';

import type { DocumentViewProps } from '@/device/device';

export function BrowserDocumentView({ html, label }: DocumentViewProps): ReactNode {
  return <iframe title={label} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}

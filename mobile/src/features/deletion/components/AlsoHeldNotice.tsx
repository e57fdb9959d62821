import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';

export function AlsoHeldNotice({ services }: { services: string[] }): ReactNode {
  if (services.length === 0) return null;
  return (
    <Notice
      tone="caution"
      icon="link-outline"
      title={`Also held by ${services.join(' and ')}`}
      message="Feenote cannot erase those copies. Remove them there, unless the firm must keep them."
    />
  );
}

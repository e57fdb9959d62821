import type { VNode } from 'preact';

import { Notice } from '../../pages/Notice.tsx';

export function TestMode(): VNode {
  return <Notice tone="caution" title="Test mode" text="No real card is charged here." />;
}

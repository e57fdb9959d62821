import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

export function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon="search-outline"
      tone="quiet"
      title="Nothing matches"
      message="Try fewer words, or another filter."
    />
  );
}

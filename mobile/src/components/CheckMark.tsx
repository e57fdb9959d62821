import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function CheckMark({ isTicked }: { isTicked: boolean }): ReactNode {
  if (isTicked) return <Icon name="checkbox" color="accent" size={24} />;
  return <Icon name="square-outline" size={24} />;
}

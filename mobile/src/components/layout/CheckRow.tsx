import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '../Icon';
import { ListRow } from './ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  isTicked: boolean;
}

export function CheckRow({ isTicked, ...props }: Props): ReactNode {
  const box = isTicked ? (
    <Icon name="checkbox" color="accent" size={24} />
  ) : (
    <Icon name="square-outline" size={24} />
  );
  return <ListRow role="checkbox" aria-checked={isTicked} leading={box} {...props} />;
}

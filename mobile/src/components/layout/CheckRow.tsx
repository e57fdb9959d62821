import type { ComponentProps, ReactNode } from 'react';

import { CheckMark } from '../CheckMark';
import { ListRow } from './ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  isTicked: boolean;
}

export function CheckRow({ isTicked, ...props }: Props): ReactNode {
  const box = <CheckMark isTicked={isTicked} />;
  return <ListRow role="checkbox" aria-checked={isTicked} leading={box} {...props} />;
}

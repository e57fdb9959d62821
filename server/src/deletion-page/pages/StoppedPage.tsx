import type { VNode } from 'preact';

import { Frame } from './Frame.tsx';
import { START_PATH } from '../paths.ts';

export function StoppedPage({ message }: { message: string }): VNode {
  return (
    <Frame title="Nothing was changed" lead={message}>
      <a class="button" href={START_PATH}>
        Start again
      </a>
    </Frame>
  );
}

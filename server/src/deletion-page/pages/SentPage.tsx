import type { VNode } from 'preact';

import { Frame } from './Frame.tsx';
import { START_PATH } from '../paths.ts';

export function SentPage(): VNode {
  return (
    <Frame
      title="Check your e-mail"
      lead="If Feenote knows that address, a link is on its way. If none has come in a few minutes, look in your spam folder, or ask the firm which address it has for you."
    >
      <a class="button outlined" href={START_PATH}>
        Try another address
      </a>
    </Frame>
  );
}

import type { VNode } from 'preact';

import { Icon } from './Icon.tsx';

export function DownloadLink({ href, label }: { href: string; label: string }): VNode {
  return (
    <a class="button outlined" href={href}>
      <Icon name="download" />
      {label}
    </a>
  );
}

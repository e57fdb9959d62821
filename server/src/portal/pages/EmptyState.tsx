import type { VNode } from 'preact';

import { Icon, type IconName } from '../../pages/Icon.tsx';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function EmptyState({ icon, title, text }: Props): VNode {
  return (
    <section class="empty">
      <span class="tile tone-accent">
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      <p class="detail">{text}</p>
    </section>
  );
}

import type { VNode } from 'preact';

interface Props {
  path: string;
  label: string;
  look: 'danger' | 'outlined';
}

export function Action({ path, label, look }: Props): VNode {
  return (
    <form class="stack" method="post" action={path}>
      <button class={`button ${look}`}>{label}</button>
    </form>
  );
}

import type { ComponentChildren, VNode } from 'preact';

interface Props {
  tone: 'accent' | 'good' | 'caution';
  title: string;
  text: string;
  children?: ComponentChildren;
}

export function Notice({ tone, title, text, children }: Props): VNode {
  return (
    <section class={`notice tone-${tone}`}>
      <h2>{title}</h2>
      <p class="written">{text}</p>
      {children}
    </section>
  );
}

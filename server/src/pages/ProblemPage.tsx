import type { ComponentChildren, VNode } from 'preact';

import { Page } from './Page.tsx';

interface Props {
  message: string;
  children?: ComponentChildren;
}

export function ProblemPage({ message, children }: Props): VNode {
  return (
    <Page title="This page is not available">
      <section class="card stack">
        <h1>This page is not available</h1>
        <p class="quiet">{message}</p>
      </section>
      {children}
    </Page>
  );
}

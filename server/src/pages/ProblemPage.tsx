import type { VNode } from 'preact';

import { Page } from './Page.tsx';

export function ProblemPage({ message }: { message: string }): VNode {
  return (
    <Page title="This page is not available" owner="Feenote">
      <section class="card stack">
        <h1>This page is not available</h1>
        <p class="quiet">{message}</p>
      </section>
    </Page>
  );
}

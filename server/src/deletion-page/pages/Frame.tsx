import type { ComponentChildren, VNode } from 'preact';

import { Page } from '../../pages/Page.tsx';

interface Props {
  title: string;
  lead?: string;
  /** Known once the mailed link is opened. */
  reader?: { firmName: string; name: string };
  children?: ComponentChildren;
}

export function Frame({ title, lead, reader, children }: Props): VNode {
  const caption = reader ? `Feenote · ${reader.name}` : 'Time, expenses and invoices';
  return (
    <Page title={title} owner={reader?.firmName} caption={caption}>
      <div>
        <h1>{title}</h1>
        {lead && <p class="lead">{lead}</p>}
      </div>
      {children}
    </Page>
  );
}

import type { ComponentChildren, VNode } from 'preact';

import { Form } from './Form.tsx';
import { countUnread } from '../../messages/queries.ts';
import { Page } from '../../pages/Page.tsx';
import { dataPath, invoicesPath, latestMessagePath, signOutPath } from '../paths.ts';
import type { Visit } from '../visit.ts';

interface Tab {
  name: 'Invoices' | 'Messages' | 'Your data';
  path: string;
  unread?: number;
}

interface Props {
  visit: Visit;
  title: string;
  /** The tab to mark, where the title does not name it. */
  tab?: Tab['name'];
  children: ComponentChildren;
}

/** The frame of every page that a signed-in client sees. */
export function PortalPage({ visit, title, tab, children }: Props): VNode {
  const { firm, client } = visit;
  return (
    <Page
      title={title}
      owner={firm.name}
      caption={`Client portal · ${client.name}`}
      styleSheet="portal.css"
      tabs={<Tabs tabs={tabsOf(visit)} current={tab ?? title} />}
      footer={
        <Form visit={visit} action={signOutPath(client.id)}>
          <button class="button bare">Sign out</button>
        </Form>
      }
    >
      <h1 class="unseen">{title}</h1>
      {children}
    </Page>
  );
}

function tabsOf(visit: Visit): Tab[] {
  const clientId = visit.client.id;
  const unread = countUnread(visit, { clientId, sender: 'firm' });
  return [
    { name: 'Invoices', path: invoicesPath(clientId) },
    { name: 'Messages', path: latestMessagePath(clientId), unread },
    { name: 'Your data', path: dataPath(clientId) },
  ];
}

function Tabs({ tabs, current }: { tabs: Tab[]; current: string }): VNode {
  return (
    <nav class="tabs" aria-label="Portal">
      {tabs.map(({ name, path, unread = 0 }) => (
        <a key={name} href={path} aria-current={name === current ? 'page' : undefined}>
          {name}
          {unread > 0 && (
            <span class="count">
              {unread}
              <span class="unseen"> unread</span>
            </span>
          )}
        </a>
      ))}
    </nav>
  );
}

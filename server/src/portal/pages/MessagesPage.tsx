import type { Message } from '@feenote/domain/api/messages';
import type { Page } from '@feenote/domain/api/pages';
import type { VNode } from 'preact';

import { EmptyState } from './EmptyState.tsx';
import { type MessageDraft, MessageForm } from './MessageForm.tsx';
import { PortalPage } from './PortalPage.tsx';
import { latestMessagePath, messagesPath } from '../paths.ts';
import type { Visit } from '../visit.ts';

interface Props {
  visit: Visit;
  /** Newest first. */
  page: Page<Message>;
  isLatest: boolean;
  draft: MessageDraft;
}

export function MessagesPage({ visit, page, isLatest, draft }: Props): VNode {
  const { client, firm } = visit;
  return (
    <PortalPage visit={visit} title="Messages">
      {page.nextCursor && (
        <a
          class="button outlined"
          href={`${messagesPath(client.id)}?cursor=${page.nextCursor}#latest`}
        >
          Earlier messages
        </a>
      )}
      {page.items.length > 0 ? (
        <Thread visit={visit} messages={page.items.toReversed()} />
      ) : (
        <EmptyState
          icon="message"
          title="No messages yet"
          text={`What you write here goes only to ${firm.name}.`}
        />
      )}
      {isLatest ? (
        <MessageForm visit={visit} draft={draft} />
      ) : (
        <a class="button outlined" href={latestMessagePath(client.id)}>
          Latest messages
        </a>
      )}
    </PortalPage>
  );
}

function Thread({ visit, messages }: { visit: Visit; messages: Message[] }): VNode {
  const latestId = messages.at(-1)?.id;
  return (
    <ol class="thread">
      {messages.map(({ id, sender, body, sentAt }) => (
        <li key={id} id={id === latestId ? 'latest' : undefined} class={`from-${sender}`}>
          <span class="unseen">{sender === 'firm' ? visit.firm.name : 'You'} wrote:</span>
          <p class="bubble written" dir="auto">
            {body}
          </p>
          <time datetime={sentAt}>{visit.formats.moment(sentAt)}</time>
        </li>
      ))}
    </ol>
  );
}

import type { VNode } from 'preact';

import { Form } from './Form.tsx';
import { messagesPath } from '../paths.ts';
import type { Visit } from '../visit.ts';

export interface MessageDraft {
  id: string;
  body: string;
  /** Why it was not sent. */
  error?: string;
}

export function MessageForm({ visit, draft }: { visit: Visit; draft: MessageDraft }): VNode {
  const isRefused = draft.error !== undefined;
  return (
    <Form visit={visit} action={messagesPath(visit.client.id)}>
      <input type="hidden" name="id" value={draft.id} />
      <div class="field">
        <label for="body">Your message</label>
        <textarea
          id="body"
          name="body"
          rows={4}
          dir="auto"
          required
          autofocus={isRefused}
          aria-invalid={isRefused}
          aria-describedby="body-note"
          value={draft.body}
        />
        <p id="body-note" class={isRefused ? 'bad' : 'quiet'}>
          {draft.error ?? 'You will get an e-mail when the firm replies.'}
        </p>
      </div>
      <button class="button">Send</button>
    </Form>
  );
}

import { DAYS_BEFORE_ERASURE } from '@feenote/domain/api/deletion';
import type { VNode } from 'preact';

import { Frame } from './Frame.tsx';
import { GENERAL_FATES } from '../../pages/deletion-fates.ts';
import { Fates } from '../../pages/Fates.tsx';
import { Field } from '../../pages/Field.tsx';

export function StartPage({ email, error }: { email?: string; error?: string }): VNode {
  return (
    <Frame
      title="Delete your Feenote account"
      lead="For members of a firm and for its clients. You need neither the app nor your password."
    >
      <form class="card stack" method="post">
        <Field
          label="E-mail"
          name="email"
          type="email"
          autocomplete="email"
          value={email}
          required
          hint="Nothing is deleted until you open the link and confirm."
          error={error}
        />
        <button class="button">Send me a link</button>
      </form>
      <Fates {...GENERAL_FATES} />
      <section class="group">
        <h2>When</h2>
        <p class="card written">
          An account is erased {DAYS_BEFORE_ERASURE} days after you confirm, and is gone from
          backups within 30 days of your request. A firm answers its client within a month. What is
          kept stays until the firm closes its Feenote account. To cancel a request, ask for a new
          link here.
        </p>
      </section>
    </Frame>
  );
}

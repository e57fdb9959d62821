import { MINIMUM_PASSWORD_LENGTH } from '@feenote/domain/api/accounts';
import type { VNode } from 'preact';

import { Field } from '../pages/Field.tsx';
import { Page } from '../pages/Page.tsx';

interface Props {
  firmName: string;
  email: string;
  error?: string;
}

export function SetPasswordPage({ firmName, email, error }: Props): VNode {
  return (
    <Page title="Set your password" owner={firmName} caption="Feenote">
      <form class="card stack" method="post">
        <h1>Set your password</h1>
        <Field label="E-mail" name="email" value={email} autocomplete="username" readOnly />
        <Field
          label="New password"
          name="password"
          type="password"
          autocomplete="new-password"
          minLength={MINIMUM_PASSWORD_LENGTH}
          required
          hint={`At least ${MINIMUM_PASSWORD_LENGTH} characters. A few plain words work well.`}
          error={error}
        />
        <button class="button">Save password</button>
      </form>
    </Page>
  );
}

import type { VNode } from 'preact';

import { Field } from '../pages/Field.tsx';
import { Page } from '../pages/Page.tsx';

interface Props {
  title?: string;
  email?: string;
  error?: string;
}

export function ForgotPasswordPage({
  title = 'Forgot your password?',
  email,
  error,
}: Props): VNode {
  return (
    <Page title={title}>
      <form class="card stack" method="post" action="/forgot-password">
        <h1>{title}</h1>
        <p class="quiet">Enter your e-mail address to get a link for setting a new password.</p>
        <Field
          label="E-mail"
          name="email"
          type="email"
          value={email}
          autocomplete="username"
          required
          error={error}
        />
        <button class="button">Send me a link</button>
      </form>
    </Page>
  );
}

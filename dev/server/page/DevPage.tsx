import { BOOKS_NAMES, booksProviderSchema } from '@feenote/domain/api/accounting';
import type { ComponentChildren, VNode } from 'preact';

import type { Fates } from '../dev-controls.ts';
import { BooksForms } from './BooksForms.tsx';
import { ClockForm } from './ClockForm.tsx';
import { MailList } from './MailList.tsx';
import { StripeForms } from './StripeForms.tsx';
import { SwitchForms } from './SwitchForms.tsx';
import { Page } from '../../../server/src/pages/Page.tsx';
import type { BooksStandIns } from '../stand-ins/books/start-books.ts';
import type { ReceivedMail } from '../stand-ins/mailbox.ts';
import type { StripeStandIn } from '../stand-ins/stripe/stand-in.ts';
import type { Positions } from '../switches.ts';
import { DEMO_EMAILS, TEST_PASSWORD } from '../test-logins.ts';

interface Props {
  positions: Positions;
  now: Date;
  mail: ReceivedMail[];
  stripe: StripeStandIn;
  books: BooksStandIns;
  fates: Fates;
}

export function DevPage({ positions, now, mail, stripe, books, fates }: Props): VNode {
  return (
    <Page title="Dev page" caption="Only the dev server has this page">
      <link rel="stylesheet" href="/dev/page.css" />
      <h1>Dev page</h1>
      <Section id="logins" title="Test logins">
        <Logins />
      </Section>
      <Section id="mail" title="Mailbox">
        <MailList received={mail} />
      </Section>
      <Section id="switches" title="Switches">
        <SwitchForms positions={positions} />
      </Section>
      <Section id="stripe" title="Stripe stand-in">
        <StripeForms stripe={stripe} />
      </Section>
      {booksProviderSchema.options.map((provider) => (
        <Section key={provider} id={provider} title={`${BOOKS_NAMES[provider]} stand-in`}>
          <BooksForms provider={provider} standIn={books[provider]} fate={fates[provider]} />
        </Section>
      ))}
      <Section id="clock" title="Server clock">
        <ClockForm now={now} />
      </Section>
    </Page>
  );
}

interface SectionProps {
  id: string;
  title: string;
  children: ComponentChildren;
}

function Section({ id, title, children }: SectionProps): VNode {
  return (
    <section id={id}>
      <h2>{title}</h2>
      <div class="card stack">{children}</div>
    </section>
  );
}

function Logins(): VNode {
  return (
    <dl>
      <dt>Admin</dt>
      <dd>{DEMO_EMAILS.admin}</dd>
      <dt>Timekeeper</dt>
      <dd>{DEMO_EMAILS.timekeeper}</dd>
      <dt>Password for both</dt>
      <dd>{TEST_PASSWORD}</dd>
    </dl>
  );
}

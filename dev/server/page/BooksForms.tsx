import type { BooksProviderId } from '@feenote/domain/api/accounting';
import type { VNode } from 'preact';

import { ChoiceForm } from './ChoiceForm.tsx';
import { CompanyBooks } from './CompanyBooks.tsx';
import type { BooksStandIn, Fate } from '../stand-ins/books/books-stand-in.ts';

const COMPANIES_SHOWN = 3;

const FATE_NAMES: Record<Fate, string> = {
  pass: 'None',
  loseReply: 'Lose',
  throttle: 'Throttle',
  fail: 'Fail',
  hang: 'Hang',
};

interface Props {
  provider: BooksProviderId;
  standIn: BooksStandIn;
  fate: Fate;
}

export function BooksForms({ provider, standIn, fate }: Props): VNode {
  const path = `/dev/forms/books/${provider}`;
  const companies = standIn.companies().toReversed().slice(0, COMPANIES_SHOWN);
  return (
    <>
      <ChoiceForm
        title="Fault"
        action={`${path}/fate`}
        name="fate"
        labels={FATE_NAMES}
        current={fate}
      >
        Lose does each write and drops its reply. Throttle and Fail refuse every call.
      </ChoiceForm>
      {companies.length === 0 && <p class="quiet">No firm has connected yet.</p>}
      {companies.map((company) => (
        <CompanyBooks key={company.id} company={company} path={`${path}/${company.id}`} />
      ))}
    </>
  );
}

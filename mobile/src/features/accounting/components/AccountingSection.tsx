import { type Accounting, booksProviderSchema } from '@feenote/domain/api/accounting';
import type { Integration } from '@feenote/domain/api/integrations';
import type { ReactNode } from 'react';

import { BooksConnection } from './BooksConnection';
import { BooksOffer } from './BooksOffer';

interface Props {
  integration: Integration;
  accounting: Accounting;
}

export function AccountingSection({ integration, accounting }: Props): ReactNode {
  const provider = booksProviderSchema.safeParse(integration.provider).data;
  if (!provider || accounting.step === 'connect') {
    return <BooksOffer integration={integration} offered={accounting.offered} />;
  }
  return <BooksConnection provider={provider} integration={integration} accounting={accounting} />;
}

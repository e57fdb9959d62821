import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { ProblemNotice } from '@/features/accounting/components/ProblemNotice';
import { useInvoiceInBooks } from '@/features/accounting/queries';
import { DisputeNotice } from '@/features/payments/components/DisputeNotice';
import { InvoicePayments } from '@/features/payments/components/InvoicePayments';
import { UnsentNotice } from '@/features/sending/components/UnsentNotice';

import { BalanceCard } from '../components/BalanceCard';
import { ExcessNotice } from '../components/ExcessNotice';
import { InvoiceActions } from '../components/InvoiceActions';
import { InvoiceDetails } from '../components/InvoiceDetails';
import { InvoiceMenu } from '../components/InvoiceMenu';
import { NextNumberNotice } from '../components/NextNumberNotice';
import { NextStep } from '../components/NextStep';
import { useInvoice } from '../queries';

export function InvoiceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  const books = useInvoiceInBooks(id).data;
  return (
    <Screen>
      <Header
        title={query.data?.number ?? 'Invoice'}
        action={query.data && <InvoiceMenu invoice={query.data} />}
      />
      <ScrollPage>
        <Loaded query={query}>
          {(invoice) => (
            <>
              <BalanceCard invoice={invoice} />
              {invoice.status === 'draft' && <NextNumberNotice />}
              <UnsentNotice invoice={invoice} />
              <DisputeNotice invoice={invoice} />
              <ExcessNotice invoice={invoice} />
              {books?.problems.map((problem) => (
                <ProblemNotice
                  key={problem.id}
                  problem={problem}
                  isOnRecord={problem.invoiceId === id}
                />
              ))}
              <InvoiceActions invoice={invoice} />
              <InvoicePayments invoice={invoice} />
              <InvoiceDetails invoice={invoice} books={books} />
            </>
          )}
        </Loaded>
      </ScrollPage>
      {query.data && <NextStep invoice={query.data} />}
    </Screen>
  );
}

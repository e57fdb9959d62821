import type { Invoice } from '@feenote/domain/api/invoices';
import { hasGaps } from '@feenote/domain/api/ledes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormPage } from '@/components/form/FormPage';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useInvoice } from '@/features/invoices/queries';

import { Details } from '../components/Details';
import { Lines } from '../components/Lines';
import { Readiness } from '../components/Readiness';
import { useLedesGaps } from '../queries';

export function LedesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoiceQuery = useInvoice(id);
  const gapsQuery = useLedesGaps(id);
  const isReady = gapsQuery.data !== undefined && !hasGaps(gapsQuery.data);

  function renderGaps(invoice: Invoice): ReactNode {
    return (
      <Loaded query={gapsQuery}>
        {(found) => (
          <>
            <Readiness invoice={invoice} found={found} />
            <Details gaps={found.gaps} caseId={invoice.caseId} />
            <Lines invoice={invoice} missing={found.missing} />
          </>
        )}
      </Loaded>
    );
  }

  return (
    <Screen>
      <Header title="LEDES export" />
      {/* Mending the last gap returns the page to its top, where the export button appears. */}
      <FormPage key={String(isReady)}>
        <Loaded query={invoiceQuery}>{renderGaps}</Loaded>
      </FormPage>
    </Screen>
  );
}

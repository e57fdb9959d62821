import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoicePreview } from '../components/InvoicePreview';
import { useUnsavedDraft } from '../hooks/useUnsavedDraft';

export function InvoicePreviewScreen(): ReactNode {
  const { id, number = null } = useLocalSearchParams<{ id?: string; number?: string }>();
  const draft = useUnsavedDraft();
  if (id) return <InvoicePreview previewed={{ id, number }} />;
  return draft ? <InvoicePreview previewed={{ draft }} /> : <Redirect href="/" />;
}

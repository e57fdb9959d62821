import { exportFormatSchema } from '@feenote/domain/api/documents';
import type { Invoice } from '@feenote/domain/api/invoices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/layout/ActionTile';
import type { MenuItem } from '@/components/layout/MenuSheet';
import { MenuTile } from '@/components/layout/MenuTile';
import { Row } from '@/components/layout/Row';
import { openSendForm } from '@/features/sending/open-send-form';

import { EXPORT_FORMATS } from '../export-formats';
import { useExportInvoice } from '../hooks/useExportInvoice';

export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, caseId, status } = invoice;
  const number = invoice.number ?? undefined;
  const preview = (): void =>
    router.navigate({ pathname: '/invoice-preview', params: { id, number } });
  const edit = (): void =>
    router.navigate({ pathname: '/invoice-builder', params: { id, caseId } });

  return (
    <Row>
      <ActionTile icon="eye-outline" label="Preview" onPress={preview} />
      {status === 'draft' && <ActionTile icon="create-outline" label="Edit" onPress={edit} />}
      {status !== 'draft' && status !== 'void' && <SendTile invoice={invoice} />}
      <ExportTile invoice={invoice} />
    </Row>
  );
}

function SendTile({ invoice }: { invoice: Invoice }): ReactNode {
  const exportAs = useExportInvoice(invoice);
  const items: MenuItem[] = [
    {
      icon: 'mail-outline',
      label: 'Send by e-mail',
      note: 'From the firm, and noted on the invoice',
      action: () => openSendForm(invoice.id),
    },
    {
      icon: 'share-outline',
      label: 'Share PDF',
      note: 'Through another app on this phone',
      action: () => exportAs('pdf'),
    },
  ];
  return (
    <MenuTile
      icon="paper-plane-outline"
      label="Send"
      title={`Send ${invoice.number}`}
      items={items}
    />
  );
}

function ExportTile({ invoice }: { invoice: Invoice }): ReactNode {
  const exportAs = useExportInvoice(invoice);
  const title = `Export ${invoice.number ?? 'draft'}`;
  const items = exportFormatSchema.options.map((format) => ({
    ...EXPORT_FORMATS[format],
    action: () => exportAs(format),
  }));
  return <MenuTile icon="download-outline" label="Export" title={title} items={items} />;
}

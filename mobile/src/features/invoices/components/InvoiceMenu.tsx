import { type Invoice, invoiceSchema } from '@feenote/domain/api/invoices';
import { canVoid } from '@feenote/domain/billing/invoice-state';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import { IconButton } from '@/components/IconButton';
import { type MenuItem, MenuSheet } from '@/components/layout/MenuSheet';
import { useDevice } from '@/device/useDevice';
import { useVoidWarning } from '@/features/accounting/hooks/useVoidWarning';
import { useHasLedes } from '@/features/ledes/hooks/useHasLedes';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { openLedesGaps } from '../ledes-gaps';
import { invoiceUrl } from '../queries';

export function InvoiceMenu({ invoice }: { invoice: Invoice }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const codesItem = useCodesItem(invoice);
  const deleteItem = useDeleteItem(invoice);
  const voidItem = useVoidItem(invoice);
  if (invoice.status === 'void') return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={invoice.number ?? 'Draft'}
          items={compact([codesItem, invoice.status === 'draft' ? deleteItem : voidItem])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function useCodesItem({ id }: Invoice): MenuItem | null {
  const hasLedes = useHasLedes();
  if (!hasLedes) return null;
  return { icon: 'pricetags-outline', label: 'LEDES codes', action: () => openLedesGaps(id) };
}

function useDeleteItem({ id }: Invoice): MenuItem {
  const { confirm } = useDevice();
  const change = useOnlineChange();
  const note = 'Its time and expenses stay unbilled.';

  async function action(): Promise<void> {
    const question = { title: 'Delete this draft?', message: note, confirmLabel: 'Delete' };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    await change((api) => api.delete(invoiceUrl(id)));
    router.back();
    showToast('Draft deleted');
  }
  return { icon: 'trash-outline', label: 'Delete draft', note, isDestructive: true, action };
}

function useVoidItem(invoice: Invoice): MenuItem {
  const { confirm } = useDevice();
  const change = useOnlineChange();
  const readBooksWarning = useVoidWarning(invoice);
  const item = { icon: 'ban-outline', label: 'Void invoice' } as const;
  if (!canVoid(invoice)) return { ...item, note: 'Refund or delete its payments first.' };
  const note = 'Its time and expenses can be billed again.';

  async function action(): Promise<void> {
    const warning = await readBooksWarning();
    const question = {
      title: `Void ${invoice.number}?`,
      message: compact([warning, note, 'This cannot be undone.']).join(' '),
    };
    if (!(await confirm({ ...question, confirmLabel: 'Void', isDestructive: true }))) return;
    await change((api) => api.post(`${invoiceUrl(invoice.id)}/void`, invoiceSchema));
    showToast(`${invoice.number} is void`);
  }
  return { ...item, note, isDestructive: true, action };
}

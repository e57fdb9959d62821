import { type Invoice, invoiceSchema } from '@feenote/domain/api/invoices';

import { showToast } from '@/components/feedback/show-toast';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useAccount } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { invoiceUrl } from '../queries';

interface Finalize {
  /** Puts the total and the due date to the admin. */
  ask: (terms: Pick<Invoice, 'total' | 'dueDate'>) => Promise<boolean>;
  /** Refused unless the draft still comes to the total that the admin agreed to. */
  finalize: (id: string, expectedTotal: number) => Promise<void>;
}

export function useFinalize(): Finalize {
  const { confirm } = useDevice();
  const { sync, queries } = useAccount();
  const { day, money } = useFormats();
  const change = useOnlineChange();
  const today = useToday();

  return {
    ask({ total, dueDate }) {
      const due =
        dueDate < today
          ? `a new due date by your payment terms, as ${day(dueDate)} has passed`
          : `is due on ${day(dueDate)}`;
      return confirm({
        title: `Finalize for ${money(total)}?`,
        message: `It gets the next invoice number and ${due}. After that it can be voided, but not edited.`,
        confirmLabel: 'Finalize',
      });
    },

    async finalize(id, expectedTotal) {
      // An unsent edit to one of its entries must reach the server before they are locked.
      await sync.now();
      const invoice = await change((api) =>
        api.post(`${invoiceUrl(id)}/finalize`, invoiceSchema, { expectedTotal }),
      );
      queries.setQueryData([invoiceUrl(id)], invoice);
      showToast(`${invoice.number} is final`);
    },
  };
}

import { createQuickBooks, quickBooksAddresses } from './quickbooks/quickbooks.ts';
import { createXero, XERO_ADDRESSES } from './xero/xero.ts';
import type { Parts } from '../../context.ts';
import type { Settings } from '../../settings.ts';

export function offeredProviders(settings: Settings): Parts['books'] {
  const providers: Parts['books'] = {};
  if (settings.QUICKBOOKS_CLIENT_ID && settings.QUICKBOOKS_CLIENT_SECRET) {
    providers.quickbooks = createQuickBooks({
      ...quickBooksAddresses(settings.QUICKBOOKS_MODE === 'sandbox'),
      clientId: settings.QUICKBOOKS_CLIENT_ID,
      clientSecret: settings.QUICKBOOKS_CLIENT_SECRET,
    });
  }
  if (settings.XERO_CLIENT_ID && settings.XERO_CLIENT_SECRET) {
    providers.xero = createXero({
      ...XERO_ADDRESSES,
      clientId: settings.XERO_CLIENT_ID,
      clientSecret: settings.XERO_CLIENT_SECRET,
    });
  }
  return providers;
}

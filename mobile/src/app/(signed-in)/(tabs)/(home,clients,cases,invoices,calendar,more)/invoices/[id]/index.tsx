export { InvoiceScreen as default } from '@/features/invoices/screens/InvoiceScreen';

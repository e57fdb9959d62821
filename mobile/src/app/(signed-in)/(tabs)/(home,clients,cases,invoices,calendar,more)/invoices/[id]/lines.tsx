export { InvoiceLinesScreen as default } from '@/features/invoices/screens/InvoiceLinesScreen';

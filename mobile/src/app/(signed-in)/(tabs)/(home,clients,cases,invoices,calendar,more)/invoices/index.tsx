export { InvoicesScreen as default } from '@/features/invoices/screens/InvoicesScreen';

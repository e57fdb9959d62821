export { InvoiceBuilderScreen as default } from '@/features/invoice-builder/screens/InvoiceBuilderScreen';

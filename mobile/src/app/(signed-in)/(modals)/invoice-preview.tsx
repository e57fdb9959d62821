export { InvoicePreviewScreen as default } from '@/features/invoice-preview/screens/InvoicePreviewScreen';

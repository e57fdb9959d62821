export { ReceiptScreen as default } from '@/features/receipts/screens/ReceiptScreen';

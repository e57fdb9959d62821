export { RefundFormScreen as default } from '@/features/payments/screens/RefundFormScreen';

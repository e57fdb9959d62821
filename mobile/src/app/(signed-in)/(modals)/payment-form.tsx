export { PaymentFormScreen as default } from '@/features/payments/screens/PaymentFormScreen';

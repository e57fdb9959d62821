export { PaymentsScreen as default } from '@/features/payments/screens/PaymentsScreen';

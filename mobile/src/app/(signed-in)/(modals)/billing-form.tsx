export { BillingFormScreen as default } from '@/features/settings/screens/BillingFormScreen';

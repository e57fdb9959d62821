export { StripeFormScreen as default } from '@/features/integrations/screens/StripeFormScreen';

export { SendFormScreen as default } from '@/features/sending/screens/SendFormScreen';

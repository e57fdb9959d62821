export { NextNumberScreen as default } from '@/features/invoices/screens/NextNumberScreen';

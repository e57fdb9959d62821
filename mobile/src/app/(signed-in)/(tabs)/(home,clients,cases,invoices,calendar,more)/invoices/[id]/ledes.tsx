export { LedesScreen as default } from '@/features/ledes/screens/LedesScreen';

export { TimeFormScreen as default } from '@/features/time/screens/TimeFormScreen';

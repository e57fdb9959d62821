export { MoreScreen as default } from '@/features/shell/screens/MoreScreen';

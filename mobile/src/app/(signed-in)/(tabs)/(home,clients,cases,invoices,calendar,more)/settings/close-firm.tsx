export { CloseFirmScreen as default } from '@/features/deletion/screens/CloseFirmScreen';

export { DeleteMyDataScreen as default } from '@/features/deletion/screens/DeleteMyDataScreen';

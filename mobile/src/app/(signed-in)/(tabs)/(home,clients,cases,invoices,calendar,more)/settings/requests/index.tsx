export { RequestsScreen as default } from '@/features/deletion/screens/RequestsScreen';

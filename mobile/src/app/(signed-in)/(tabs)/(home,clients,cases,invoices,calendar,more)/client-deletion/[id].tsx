export { ClientDeletionScreen as default } from '@/features/deletion/screens/ClientDeletionScreen';

export { ClientScreen as default } from '@/features/clients/screens/ClientScreen';

export { ThreadScreen as default } from '@/features/messages/screens/ThreadScreen';

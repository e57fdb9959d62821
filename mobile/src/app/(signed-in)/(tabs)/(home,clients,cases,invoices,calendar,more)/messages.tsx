export { InboxScreen as default } from '@/features/messages/screens/InboxScreen';

export { EventFormScreen as default } from '@/features/calendar/screens/EventFormScreen';

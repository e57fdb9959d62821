export { ActivityScreen as default } from '@/features/activity/screens/ActivityScreen';

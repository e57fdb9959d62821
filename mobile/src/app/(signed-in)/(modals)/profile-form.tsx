export { ProfileFormScreen as default } from '@/features/settings/screens/ProfileFormScreen';

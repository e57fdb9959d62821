export { PasswordFormScreen as default } from '@/features/settings/screens/PasswordFormScreen';

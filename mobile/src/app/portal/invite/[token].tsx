export { PortalScreen as default } from '@/features/portal/screens/PortalScreen';

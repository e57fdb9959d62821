export { redirectSystemPath } from '@/navigation/system-links';

export { MemberScreen as default } from '@/features/team/screens/MemberScreen';

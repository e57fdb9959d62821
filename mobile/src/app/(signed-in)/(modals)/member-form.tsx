export { MemberFormScreen as default } from '@/features/team/screens/MemberFormScreen';

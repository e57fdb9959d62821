export { CaseScreen as default } from '@/features/cases/screens/CaseScreen';

export { CasesScreen as default } from '@/features/cases/screens/CasesScreen';

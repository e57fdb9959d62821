export { CaseFormScreen as default } from '@/features/cases/screens/CaseFormScreen';

export { ProblemsScreen as default } from '@/features/accounting/screens/ProblemsScreen';

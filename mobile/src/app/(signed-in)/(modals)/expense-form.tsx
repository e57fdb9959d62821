export { ExpenseFormScreen as default } from '@/features/expenses/screens/ExpenseFormScreen';

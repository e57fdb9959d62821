export { BooksFormScreen as default } from '@/features/accounting/screens/BooksFormScreen';

export { LetterheadFormScreen as default } from '@/features/settings/screens/LetterheadFormScreen';

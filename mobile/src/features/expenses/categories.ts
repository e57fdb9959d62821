import type { Option } from '@/components/form/options';

/** Each category, with the UTBMS expense code that it suggests. */
export const CODE_BY_CATEGORY = new Map([
  ['Court fees', 'E112'],
  ['Mileage', 'E109'],
  ['Travel', 'E110'],
  ['Meals', 'E111'],
  ['Postage and courier', 'E107'],
  ['Copying and printing', 'E101'],
  ['Search and filing', 'E124'],
  ['Research', 'E106'],
  ['Transcripts', 'E115'],
  ['Service of process', 'E113'],
  ['Experts', 'E119'],
  ['Other', 'E124'],
]);

export const CATEGORY_OPTIONS: Option[] = [...CODE_BY_CATEGORY.keys()].map((name) => ({
  value: name,
  label: name,
}));

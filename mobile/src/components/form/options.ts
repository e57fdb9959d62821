import { searchable, searchWords } from '@feenote/domain/search';

export interface Option {
  value: string;
  label: string;
  note?: string;
}

/** The options that match what has been typed into a picker, in the order to show them. */
export type OptionSearch = (text: string) => Option[];

/** What a picker offers: a fixed list, or a search among many records. */
export type OptionSource = Option[] | OptionSearch;

export function searchAmong(options: Option[]): OptionSearch {
  return (text) => {
    const words = searchWords(text);
    return options.filter(({ label, note = '' }) =>
      words.every((word) => searchable(label, note).includes(word)),
    );
  };
}

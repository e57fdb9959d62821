/** One version of a record in words, a line for each field. Null where it is deleted. */
export type Version = string[] | null;

export interface Line {
  text: string;
  /** The same field in the other version. */
  otherText: string;
  position: number;
  differs: boolean;
}

const LONGEST_VALUE = 40;

/** Whether it is running text, such as a description, and not a short value. */
export function isProse({ text }: Line): boolean {
  return text.length > LONGEST_VALUE;
}

/** The lines of a version, compared with another's. A field that neither has set is left out. */
export function compareLines(version: Version, other: Version): Line[] {
  if (!version) return [{ text: 'Deleted', otherText: '', position: 0, differs: true }];
  return version.flatMap((text, position) => {
    const otherText = other?.[position] ?? '';
    const differs = other !== null && text !== otherText;
    return text === '' && !differs ? [] : { text: text || 'Not set', otherText, position, differs };
  });
}

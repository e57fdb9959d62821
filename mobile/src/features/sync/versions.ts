/** One version of a record in words, a line for each field. Null where it is deleted. */
export type Version = string[] | null;

export interface Line {
  text: string;
  position: number;
  differs: boolean;
}

/** The lines of a version, compared with another's. A field that neither has set is left out. */
export function compareLines(version: Version, other: Version): Line[] {
  if (!version) return [{ text: 'Deleted', position: 0, differs: true }];
  return version.flatMap((text, position) => {
    const differs = other !== null && text !== other[position];
    return text === '' && !differs ? [] : { text: text || 'Not set', position, differs };
  });
}

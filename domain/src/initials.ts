/** `Whitlock & Hale LLP` gives `WH`. */
export function initialsOf(name: string): string {
  const firstLetters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

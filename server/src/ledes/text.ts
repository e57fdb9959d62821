import { ledesIdSchema } from '@feenote/domain/api/ledes';
import anyAscii from 'any-ascii';

// The strictest receiver's limit.
const DESCRIPTION_LENGTH = 1_023;
const NAME_LENGTH = 30;
const NAME_SUFFIX = /,? (Jr|Sr|II|III|IV|Esq)\.?$/i;

export function isLedesId(value: string | null): boolean {
  return ledesIdSchema.safeParse(value).data === value;
}

/** One line of ASCII, without the marks that end a field or a row. LEDES has no way to quote. */
export function plainText(text: string): string {
  const spelledOut = text.replace(/§+/g, 'Sec. ').replace(/¶+/g, 'Para. ');
  return anyAscii(spelledOut)
    .replaceAll('|', '/')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[^!-~]+/g, ' ')
    .trim();
}

/** Never empty, since receivers refuse that. */
export function plainDescription(text: string): string {
  const plain = plainText(text) || '-';
  return plain.length > DESCRIPTION_LENGTH ? `${plain.slice(0, DESCRIPTION_LENGTH - 3)}...` : plain;
}

/** `Ana de la Cruz` becomes `de la Cruz, Ana`. */
export function surnameFirst(fullName: string): string {
  const name = plainText(fullName).replace(NAME_SUFFIX, '');
  const words = name.split(' ');
  if (words.length === 1 || name.includes(',')) return name.slice(0, NAME_LENGTH);

  const particleAt = words.findIndex((word) => /^[a-z]/.test(word));
  const surnameAt = particleAt > 0 ? particleAt : words.length - 1;
  const surname = words.slice(surnameAt).join(' ');
  const givenNames = words.slice(0, surnameAt).join(' ');
  return `${surname}, ${givenNames}`.slice(0, NAME_LENGTH);
}

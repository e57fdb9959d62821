import { expect, onTestFinished, test, vi } from 'vitest';

import { newPasswordSchema } from '../src/api/accounts.ts';
import { emailSchema, line, orBlank, paragraphs } from '../src/api/text.ts';
import { invoiceFileName } from '../src/file-names.ts';
import { initialsOf } from '../src/initials.ts';
import { searchable } from '../src/search.ts';

test('a line loses stray spaces and line breaks', () => {
  expect(line(50).parse('  Norvik \n Marine ')).toBe('Norvik Marine');
});

test('paragraphs keep their line breaks, in one form', () => {
  expect(paragraphs(50).parse('Pier 4\r\nOslo\u2028Norway')).toBe('Pier 4\nOslo\nNorway');
});

test('pasted text loses its invisible controls', () => {
  expect(line(50).parse('\ufeffNor\u0000vik\u200b')).toBe('Norvik');
});

test('pasted text loses its soft hyphens and direction overrides', () => {
  expect(line(50).parse('\u202eNor\u00advik\u202c')).toBe('Norvik');
});

test('a joiner that spells a word is kept', () => {
  expect(line(50).parse('می\u200cروم')).toBe('می\u200cروم');
});

test('text with nothing to see is empty', () => {
  expect(line(50).parse('\u200e \u200d')).toBe('');
});

test('stray spaces do not count towards a limit', () => {
  expect(line(3).parse('A     B')).toBe('A B');
});

test('a letter loses a pile of marks as large as a push', () => {
  expect(line(50).parse(`x${'\u0301\u0316'.repeat(2_500_000)}`)).toBe('x');
});

test('an overlong password is refused without being normalized', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  expect(() => newPasswordSchema.parse('x'.repeat(201))).toThrow('at most 200');
  expect(normalize).not.toHaveBeenCalled();
});

test('half an emoji is dropped, and a whole one kept', () => {
  expect(line(50).parse('Won 🎉\ud83c')).toBe('Won 🎉');
});

test('text over its limit is refused with that limit', () => {
  const { error } = paragraphs(5_000).safeParse('x'.repeat(5_001));
  expect(error.issues[0].message).toBe('Use at most 5,000 characters.');
});

test.for(['  ', '\u200b'])('optional text that is only %j becomes null', (text) => {
  expect(orBlank(emailSchema).parse(text)).toBeNull();
});

test.for([
  ['Müller', 'muller'],
  ['Nguyễn', 'nguyen'],
  ['Łukasz', 'lukasz'],
  ['Sørensen', 'sorensen'],
  ['Weiß', 'weiss'],
  ['O’Neil', "o'neil"],
])('%s is searched as %s', ([name, plain]) => {
  expect(searchable(name)).toBe(plain);
});

test('initials skip what is not a word', () => {
  expect(initialsOf('Whitlock & Hale LLP')).toBe('WH');
});

test.for([
  ['2027/../12', '2027-12.pdf'],
  ['#12', '12.pdf'],
  ['चालान-12', 'चालान-12.pdf'],
])('the file of invoice %s is %s', ([number, name]) => {
  expect(invoiceFileName({ number }, 'pdf')).toBe(name);
});

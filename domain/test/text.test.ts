import { expect, test } from 'vitest';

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

test('half an emoji is dropped, and a whole one kept', () => {
  expect(line(50).parse('Won 🎉\ud83c')).toBe('Won 🎉');
});

test('text over its limit is refused with that limit', () => {
  const { error } = paragraphs(5_000).safeParse('x'.repeat(5_001));
  expect(error.issues[0].message).toBe('Use at most 5,000 characters.');
});

test('optional text that is blank becomes null', () => {
  expect(orBlank(emailSchema).parse('  ')).toBeNull();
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

test('an invoice’s file name holds no path', () => {
  expect(invoiceFileName({ number: '2027/../12' }, 'pdf')).toBe('2027-12.pdf');
});

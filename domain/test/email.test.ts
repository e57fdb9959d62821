import { expect, test } from 'vitest';

import { emailSchema } from '../src/api/text.ts';

test.for([
  ' Dana@Firm.EXAMPLE ',
  'Dana Whitlock <dana@firm.example>',
  '"Whitlock, Dana" <dana@firm.example>;',
  'MAILTO:dana@firm.example?subject=Hello',
  'dana@firm.example.',
  'ｄａｎａ＠ｆｉｒｍ．ｅｘａｍｐｌｅ',
  '\u200edana@firm.example\u202c',
])('finds the address in %j', (text) => {
  expect(emailSchema.parse(text)).toBe('dana@firm.example');
});

test.for([
  'smith&jones@firm.example',
  "the.partners'@firm.example",
  'dana+bills@firm.example',
  'dana@whitlock.international',
  'dana@firm.xn--p1ai',
])('accepts %s', (address) => {
  expect(emailSchema.parse(address)).toBe(address);
});

test('straightens the apostrophe that a phone curls', () => {
  expect(emailSchema.parse('o’neil@firm.example')).toBe("o'neil@firm.example");
});

test.for([
  ['dana@firm.example, omar@firm.example', 'only one'],
  ['dana@firm.example, Omar <omar@firm.example>', 'only one'],
  ['Dana <dana@firm.example>; Omar <omar@firm.example>', 'only one'],
  ['dana @firm.example', 'without spaces'],
  ['dana@müller.example', 'without accents'],
  ['renée@firm.example', 'without accents'],
  ['dana..w@firm.example', 'such as name@example.com'],
  ['dana%other.example@firm.example', 'such as name@example.com'],
  ['dana@firm,example', 'such as name@example.com'],
])('says what is wrong with %j', ([text, cause]) => {
  expect(emailSchema.safeParse(text).error.issues[0].message).toContain(cause);
});

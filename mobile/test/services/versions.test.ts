import { compareLines } from '@/features/sync/versions';

test('a field that only the other version has set shows as a difference', () => {
  expect(compareLines(['1 h', '', ''], ['1 h', 'L110', ''])).toMatchObject([
    { text: '1 h', differs: false },
    { text: 'Not set', differs: true },
  ]);
});

test('beside a delete, only the delete stands out', () => {
  expect(compareLines(null, ['1 h'])).toMatchObject([{ text: 'Deleted', differs: true }]);
  expect(compareLines(['1 h', ''], null)).toMatchObject([{ text: '1 h', differs: false }]);
});

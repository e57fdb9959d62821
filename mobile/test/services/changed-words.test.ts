import { splitAtChange } from '@/features/sync/changed-words';

test.each([
  ['replaced', 'Call the clerk today', ['Call the ', 'client', ' today']],
  ['added', 'Call the today', ['Call the ', 'client ', 'today']],
  ['only removed', 'Call the client today again', ['Call the client today', '', '']],
  ['all new', 'Draft brief', ['', 'Call the client today', '']],
])('marks the changed words where they are %s', (_name, other, parts) => {
  expect(splitAtChange('Call the client today', other)).toEqual(parts);
});

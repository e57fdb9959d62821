import { offerCases } from '@/features/cases/case-search';

const caseOf = (title, status = 'open') => ({ title, status, matterNo: '', clientName: 'Müller' });
const [appeal, lease, zoning] = ['appeal', 'Lease', 'Zoning'].map((title) => caseOf(title));
const rowsOf = (cases) => new Map(cases.entries());

test('a picker offers the recent cases, and then the other open ones by title', () => {
  const cases = rowsOf([lease, caseOf('Estate', 'closed'), zoning, appeal]);

  expect(offerCases(cases, [zoning], '')).toEqual([zoning, appeal, lease]);
});

test('a recent case is offered only if it holds every word', () => {
  expect(offerCases(rowsOf([lease, zoning]), [zoning], ' MULLER lea')).toEqual([lease]);
});

test('a recent case is offered however many come before it by title', () => {
  const others = Array.from({ length: 1_001 }, () => caseOf('Estate'));

  expect(offerCases(rowsOf([...others, zoning]), [zoning], '')[0]).toBe(zoning);
});

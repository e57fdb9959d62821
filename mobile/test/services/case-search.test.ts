import { range } from 'es-toolkit/math';
import { createStore } from 'zustand/vanilla';

import { caseSearch, listCases, offerCases } from '@/features/cases/case-search';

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

test('cases that were sorted ahead, in steps, are in order of title', async () => {
  const byTitle = range(1_000, 2_300).map((number) => caseOf(`Estate ${number}`));
  const mixed = rowsOf(byTitle.map((_, index) => byTitle[(index * 7) % byTitle.length]));

  await caseSearch.prepare(createStore(() => mixed));

  expect(listCases(mixed, {})).toEqual(byTitle);
});

test('a search of the list puts the newest case first, as the server does', () => {
  const oldestFirst = [lease, zoning, appeal].map((matter, index) => ({
    ...matter,
    id: `${index}`,
  }));

  expect(listCases(rowsOf(oldestFirst), { search: 'muller' })).toMatchObject([
    appeal,
    zoning,
    lease,
  ]);
});

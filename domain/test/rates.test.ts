import { expect, test } from 'vitest';

import { entryRate, overrideAfterEdit } from '../src/billing/rates.ts';

const entry = { caseId: 'lease', rateOverride: null };
const overridden = { ...entry, rateOverride: 300, rate: 300 };
const standing = { caseRate: 200, defaultRate: 100 };

test('an override wins over the case’s rate', () => {
  expect(entryRate(overridden, null, standing)).toBe(300);
});

test('the case’s rate wins over the default', () => {
  expect(entryRate(entry, null, standing)).toBe(200);
});

test('the default applies where the case has no rate', () => {
  expect(entryRate(entry, null, { ...standing, caseRate: null })).toBe(100);
});

test('a rate of 0 is a rate', () => {
  expect(entryRate({ ...entry, rateOverride: 0 }, null, standing)).toBe(0);
  expect(entryRate(entry, null, { ...standing, caseRate: 0 })).toBe(0);
});

test('a saved entry keeps its rate', () => {
  expect(entryRate(entry, { ...entry, rate: 150 }, standing)).toBe(150);
});

test('an entry that moves to another case is priced afresh', () => {
  expect(entryRate(entry, { ...entry, caseId: 'will', rate: 150 }, standing)).toBe(200);
});

test('an entry whose override is cleared is priced afresh', () => {
  expect(entryRate(entry, overridden, standing)).toBe(200);
});

test('an admin can clear an override', () => {
  expect(overrideAfterEdit('admin', entry, overridden)).toBeNull();
});

test('a timekeeper’s edit keeps an override', () => {
  expect(overrideAfterEdit('timekeeper', entry, overridden)).toBe(300);
});

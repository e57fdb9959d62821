/** @jest-environment @feenote/mobile/test/support/zone-environment.js */
import { renderHook } from '@testing-library/react-native';

import { useFormats } from '@/services/useFormats';

jest.mock('@/device/useDevice', () => ({
  useDevice: () => ({ region: { locale: 'en-GB', decimalMark: '.' } }),
}));
jest.mock('@/services/session/useAccount', () => ({ useFirmBasics: () => ({ currency: 'GBP' }) }));

test('times follow the phone’s clock into another zone', () => {
  globalThis.setTimeZone('Europe/London');
  const { time } = renderHook(useFormats).result.current;
  globalThis.setTimeZone('America/New_York');

  expect(time('2027-01-07T19:05:00Z')).toBe('14:05');
});

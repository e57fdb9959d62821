import { destinationOf } from '@/features/portal/destination';

const ORIGINS = ['https://firm.example', 'https://checkout.example'];

test.each([
  ['https://firm.example/portal/1', 'webView'],
  ['https://checkout.example', 'webView'],
  ['https://firm.example.other.example/', 'otherApp'],
  ['https://firm.example@other.example/', 'otherApp'],
  ['https://firm.example:8443/', 'otherApp'],
  ['mailto:dana@firm.example', 'otherApp'],
  ['http://firm.example/', 'nowhere'],
  ['feenote://settings', 'nowhere'],
])('%s opens in: %s', (url, destination) => {
  expect(destinationOf(url, ORIGINS)).toBe(destination);
});

import { render, screen } from '@testing-library/react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import { WebView } from '@/device/expo/WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

function mayLoad(request) {
  render(<WebView url="https://firm.example" onNavigate={() => false} />);
  const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(NativeWebView).props;
  return onShouldStartLoadWithRequest({ url: 'https://other.example', ...request });
}

test('a page that the app refuses does not load', () => {
  expect(mayLoad({ isTopFrame: true })).toBe(false);
});

test('a request that names no frame, as on Android, counts as a page', () => {
  expect(mayLoad({})).toBe(false);
});

test('a frame inside a page loads from any origin', () => {
  expect(mayLoad({ isTopFrame: false })).toBe(true);
});

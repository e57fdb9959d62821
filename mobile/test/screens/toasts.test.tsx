import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showToast } from '@/components/feedback/show-toast';
import { Toasts } from '@/components/feedback/Toasts';

const app = ({ hasModal }) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <Toasts />
    <View testID="modal">{hasModal && <Toasts />}</View>
  </SafeAreaInsetsContext>
);

beforeEach(() => {
  render(app({ hasModal: true }));
  act(() => showToast('Saved'));
});

test('a toast shows inside an open modal', () => {
  expect(screen.getByTestId('modal')).toContainElement(screen.getByText('Saved'));
});

test('a toast outlives the modal that it showed in', () => {
  screen.rerender(app({ hasModal: false }));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a modal that opened over a toast still shows its own, once that has gone', () => {
  jest.useFakeTimers();
  screen.rerender(app({ hasModal: false }));
  screen.rerender(app({ hasModal: true }));
  act(() => jest.advanceTimersByTime(3_000));
  jest.useRealTimers();
  act(() => showToast('That did not download', 'bad'));

  expect(screen.getByTestId('modal')).toContainElement(screen.getByText('That did not download'));
});

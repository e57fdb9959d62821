import 'react-native-gesture-handler/jestSetup';

import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/components/layout/Sheet';
import { SheetHost } from '@/components/layout/SheetHost';
import { Text } from '@/components/Text';

const Providers = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <GestureHandlerRootView>
      <SheetHost>
        <Text>Behind</Text>
        {children}
      </SheetHost>
    </GestureHandlerRootView>
  </SafeAreaInsetsContext>
);

test('a sheet that its owner has taken away does not ask to be closed', async () => {
  const onClose = jest.fn();
  const sheet = (
    <Sheet onClose={onClose}>
      <Text>Category</Text>
    </Sheet>
  );
  render(sheet, { wrapper: Providers });
  await screen.findByText('Category');
  // Nothing slides under Jest, so the test reports the end of the slide itself.
  const { onDismiss } = screen.UNSAFE_root.find((node) => 'onDismiss' in node.props).props;

  screen.rerender(null);
  onDismiss();

  expect(onClose).not.toHaveBeenCalled();
});

test('a screen reader reaches what is behind a sheet only once that has closed', async () => {
  const sheet = (
    <Sheet onClose={jest.fn()}>
      <Text>Category</Text>
    </Sheet>
  );
  render(sheet, { wrapper: Providers });
  await screen.findByText('Category');
  expect(screen.queryByText('Behind')).toBeNull();

  screen.rerender(null);
  expect(screen.getByText('Behind')).toBeVisible();
});

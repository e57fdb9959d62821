import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of a modal screen. It hosts its own sheets, since on iOS it covers the app's. */
export function FormScreen({ title, action, children }: Props): ReactNode {
  return (
    <BottomSheetModalProvider>
      <Screen>
        <Header title={title} action={action} closes />
        {children}
      </Screen>
    </BottomSheetModalProvider>
  );
}

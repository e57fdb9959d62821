import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';

/** The frame of a modal screen. It hosts its own sheets, since on iOS it covers the app's. */
export function FormScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <BottomSheetModalProvider>
      <Screen>
        <Header title={title} closes />
        {children}
      </Screen>
    </BottomSheetModalProvider>
  );
}

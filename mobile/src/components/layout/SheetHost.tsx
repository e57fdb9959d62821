import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit/function';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';

const CountSheetsContext = createContext<(update: (count: number) => number) => void>(noop);

/** Shows sheets over its children, and keeps a screen reader out of those while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, countSheets] = useState(0);
  return (
    <CountSheetsContext value={countSheets}>
      <BottomSheetModalProvider>
        <View style={{ flex: 1 }} aria-hidden={sheetCount > 0} collapsable={false}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheetsContext>
  );
}

/** Tells the host that a sheet is open, for as long as the caller is mounted. */
export function useCoverHost(): void {
  const countSheets = use(CountSheetsContext);
  useEffect(() => {
    countSheets((count) => count + 1);
    return () => countSheets((count) => count - 1);
  }, [countSheets]);
}

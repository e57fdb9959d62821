import type { ReactNode } from 'react';

import { Toasts } from '../feedback/Toasts';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { SheetHost } from '../layout/SheetHost';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of a modal screen. On iOS it covers the app's sheets and toasts, so it has its own. */
export function FormScreen({ title, action, children }: Props): ReactNode {
  return (
    <>
      <SheetHost>
        <Screen>
          <Header title={title} action={action} closes />
          {children}
        </Screen>
      </SheetHost>
      <Toasts />
    </>
  );
}

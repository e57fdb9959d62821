import { type ReactNode, useEffect, useRef } from 'react';

import { repeatLatestToast } from './show-toast';
import { Toasts } from './Toasts';

/** A modal's own toasts. One that is showing when the modal closes moves to the screen below. */
export function ModalToasts(): ReactNode {
  const isShowing = useRef(false);

  useEffect(() => {
    return () => {
      if (isShowing.current) repeatLatestToast();
    };
  }, []);

  function track(isShown: boolean): void {
    isShowing.current = isShown;
  }

  return <Toasts onShow={() => track(true)} onHide={() => track(false)} />;
}

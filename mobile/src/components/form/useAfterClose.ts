import { useEffect, useRef } from 'react';

/**
 * Holds a step until this modal has gone. A link that is followed from a modal belongs to no tab,
 * and so would open in the first one.
 */
export function useAfterClose(): (step: () => void) => void {
  const heldStep = useRef<(() => void) | null>(null);
  useEffect(() => () => heldStep.current?.(), []);
  return (step) => {
    heldStep.current = step;
  };
}

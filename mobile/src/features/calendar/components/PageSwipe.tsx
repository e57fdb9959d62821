import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface Props {
  onPrevious: () => void;
  onNext: () => void;
  children: ReactNode;
}

// A drag that goes this far sideways before it goes as far up or down is not a scroll.
const SLACK = 16;
const SHORTEST_SWIPE = 40;

export function PageSwipe({ onPrevious, onNext, children }: Props): ReactNode {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onEnd(({ translationX }, wasFinished) => {
      if (!wasFinished) return;
      if (translationX > SHORTEST_SWIPE) onPrevious();
      if (translationX < -SHORTEST_SWIPE) onNext();
    });

  return <GestureDetector gesture={swipe}>{children}</GestureDetector>;
}

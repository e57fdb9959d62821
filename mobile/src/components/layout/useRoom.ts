import { useWindowDimensions } from 'react-native';

/** The screen's width as its text feels it: text of twice the size leaves half the room. */
export function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

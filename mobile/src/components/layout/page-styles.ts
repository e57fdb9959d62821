import { themedStyles } from '@/theme/theme';

/** The margins that every scrolling page shares. The last row clears the raised add button. */
export const usePageStyles = themedStyles(({ space }) => ({
  margins: { paddingHorizontal: space.edge, paddingTop: space.tiny, paddingBottom: space.huge },
  gaps: { gap: space.medium },
  gapAbove: { paddingTop: space.medium },
}));

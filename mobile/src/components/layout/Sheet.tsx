import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '@/theme/theme';

import { useCoverHost } from './SheetHost';

interface Props {
  onClose: () => void;
  /** Nearly full height, for content that scrolls by itself. Otherwise it fits its content. */
  tall?: boolean;
  children: ReactNode;
}

// Leaves some backdrop to tap, above even the longest sheet.
const TALLEST_SHARE = 0.85;
const TALL = [`${TALLEST_SHARE * 100}%`];

/** A bottom sheet, which is open for as long as it is mounted. */
export function Sheet({ onClose, tall, children }: Props): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  useCoverHost();

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // An unmounted sheet reports too, once it has slid away. By then the next one may be open.
  function reportDismissal(): void {
    if (isMounted.current) onClose();
  }

  const fitted = (
    <BottomSheetScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.edge }]}
    >
      {children}
    </BottomSheetScrollView>
  );

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={reportDismissal}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      maxDynamicContentSize={height * TALLEST_SHARE}
      topInset={insets.top}
      keyboardBehavior="extend"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      // Otherwise VoiceOver reads the whole sheet as one control.
      accessible={false}
    >
      {tall ? children : fitted}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes this sheet"
    />
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  background: { borderRadius: radius.sheet, backgroundColor: colors.bar },
  handle: { width: 36, height: 5, backgroundColor: colors.border },
  content: { gap: space.medium, paddingHorizontal: space.edge },
}));

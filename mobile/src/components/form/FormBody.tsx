import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';

import type { FormControl } from './field-props';
import { FormError } from './FormError';
import { ScrollToFieldContext } from './scroll-to-field';
import { BottomBar } from '../layout/BottomBar';
import { usePageStyles } from '../layout/page-styles';

interface Props<Values extends FieldValues> {
  control: FormControl<Values>;
  footer: ReactNode;
  children: ReactNode;
}

/** A form's fields and its buttons. The focused field and the buttons stay above the keyboard. */
export function FormBody<Values extends FieldValues>({
  control,
  footer,
  children,
}: Props<Values>): ReactNode {
  const page = usePageStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  function scrollToField(field: View): void {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top) => {
      scroller.current?.scrollTo({ y: Math.max(0, top - space.huge) });
    });
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight - insets.bottom + space.large}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} style={[page.margins, page.gaps]}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <FormError control={control} />
          {footer}
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}

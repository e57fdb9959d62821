import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';

import type { FormControl } from './field-props';
import { FormError } from './FormError';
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

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + space.large}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[page.margins, page.gaps]}>{children}</View>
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

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { OfflineBanner } from '../feedback/OfflineBanner';
import { usePageStyles } from '../layout/page-styles';
import { useRefreshControl } from '../layout/useRefreshControl';

// Keeps the field's error and the button under it in sight above the keyboard.
const ROOM_BELOW_FIELD = 120;

/** The body of a screen inside the tabs that has fields on it. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  const styles = usePageStyles();
  const refreshControl = useRefreshControl();
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_BELOW_FIELD}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View style={[styles.margins, styles.gaps]}>
        <OfflineBanner />
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

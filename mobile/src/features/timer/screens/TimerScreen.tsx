import type { RunningTimer } from '@feenote/domain/timer';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScreen } from '@/components/form/FormScreen';
import { usePageStyles } from '@/components/layout/page-styles';
import { useTheme } from '@/theme/theme';

import { DiscardTimerButton } from '../components/DiscardTimerButton';
import { NoTimer } from '../components/NoTimer';
import { OverlongNotice } from '../components/OverlongNotice';
import { TimerDetails } from '../components/TimerDetails';
import { TimerDial } from '../components/TimerDial';
import { useTimer } from '../hooks/useTimer';

export function TimerScreen(): ReactNode {
  const timer = useTimer();
  return <FormScreen title="Timer">{timer ? <TimerPage timer={timer} /> : <NoTimer />}</FormScreen>;
}

function TimerPage({ timer }: { timer: RunningTimer }): ReactNode {
  const page = usePageStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView bottomOffset={space.huge} keyboardShouldPersistTaps="handled">
      <View style={[page.margins, page.gaps, { paddingBottom: insets.bottom + space.edge }]}>
        <OverlongNotice timer={timer} />
        <TimerDial timer={timer} />
        <TimerDetails timer={timer} />
        <DiscardTimerButton onDiscarded={() => router.back()} />
      </View>
    </KeyboardAwareScrollView>
  );
}

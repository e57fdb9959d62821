import { credentialsSchema } from '@feenote/domain/api/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmailField } from '@/components/form/EmailField';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Screen } from '@/components/layout/Screen';
import { useAction } from '@/components/useAction';
import { isUnreachable } from '@/services/api/errors';
import { useAppServices } from '@/services/app-services';
import { themedStyles } from '@/theme/theme';

import { Brand } from '../components/Brand';
import { EndedNotice } from '../components/EndedNotice';
import { ForgotPassword } from '../components/ForgotPassword';

// Keeps the next field and the button in sight above the keyboard.
const ROOM_BELOW_FIELD = 180;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { session } = useAppServices();
  const ended = useStore(session.state, (state) => ('ended' in state ? state.ended : undefined));
  const form = useSchemaForm(credentialsSchema, { email: ended?.email ?? '', password: '' });

  function explainOffline(error: unknown): void {
    if (!isUnreachable(error, 'noSignal')) throw error;
    form.setError('root', { message: 'Connect to sign in' });
  }
  const signIn = useAction(() =>
    form.submit((credentials) => session.signIn(credentials).catch(explainOffline)),
  );

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_BELOW_FIELD}
        contentContainerStyle={styles.page}
        keyboardShouldPersistTaps="handled"
      >
        <Brand />
        <View style={[styles.form, { paddingBottom: insets.bottom }]}>
          {ended && <EndedNotice {...ended} />}
          <EmailField
            control={form.control}
            name="email"
            label="E-mail"
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={signIn.run}
          />
          <FormError control={form.control} />
          <Button label="Sign in" onPress={signIn.run} busy={signIn.isRunning} />
          <ForgotPassword />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.huge, padding: space.large },
  form: { gap: space.edge },
}));

import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/useDevice';
import { FirmClosingNotice } from '@/features/deletion/components/FirmClosingNotice';
import { useIsAdmin } from '@/services/session/useAccount';

import { AccountSection } from '../components/AccountSection';
import { AppearanceSection } from '../components/AppearanceSection';
import { FirmSection } from '../components/FirmSection';
import { PrivacySection } from '../components/PrivacySection';
import { SignOutButton } from '../components/SignOutButton';

export function SettingsScreen(): ReactNode {
  const isAdmin = useIsAdmin();
  const { appVersion } = useDevice();
  return (
    <Screen>
      <Header title="Settings" />
      <ScrollPage>
        <FirmClosingNotice leadsOn />
        <AccountSection />
        <AppearanceSection />
        {isAdmin && <FirmSection />}
        <PrivacySection />
        <SignOutButton />
        <Text variant="caption" color="quiet" align="center">
          Feenote {appVersion}
        </Text>
      </ScrollPage>
    </Screen>
  );
}

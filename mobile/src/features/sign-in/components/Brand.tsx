import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';

import logo from '../../../../assets/splash.png';

export function Brand(): ReactNode {
  return (
    <Column gap="edge" align="center">
      <Image source={logo} style={{ width: 72, height: 72 }} aria-hidden />
      <Column gap="tiny">
        <Text variant="hero" align="center" role="heading">
          Feenote
        </Text>
        <Text color="quiet" align="center">
          Sign in with your firm’s account.
        </Text>
      </Column>
    </Column>
  );
}

import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { TextButton } from '../TextButton';
import { useIsFirstScreen } from './useIsFirstScreen';

/** A list's header action, as large as that header's title calls for. */
export function NewButton({ href }: { href: Href }): ReactNode {
  const open = (): void => router.navigate(href);
  const isFirstScreen = useIsFirstScreen();
  if (isFirstScreen) return <Button label="New" icon="add" onPress={open} />;
  return <TextButton label="New" onPress={open} />;
}

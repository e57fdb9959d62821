import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { useCloseModal } from '@/components/useCloseModal';

import { Lead } from './Lead';

/** Stands in for the deletion form while the firm would be left without an admin. */
export function LastAdmin({ children }: { children: ReactNode }): ReactNode {
  const closeModal = useCloseModal();
  const leaveFor = (href: Href): void => closeModal(() => router.navigate(href));

  return (
    <>
      <ScrollPage>
        <Lead
          title="You are the last admin"
          message="The firm needs an admin who is staying. To delete your account, first make someone else an admin, or close the firm."
        />
        {children}
      </ScrollPage>
      <BottomBar>
        <Button label="Choose another admin" onPress={() => leaveFor('/settings/team')} />
        <Button
          label="Close the firm"
          variant="secondary"
          onPress={() => leaveFor('/settings/close-firm')}
        />
      </BottomBar>
    </>
  );
}

import type { Member } from '@feenote/domain/api/accounts';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';

import { useMemberActions } from '../hooks/useMemberActions';

export function MemberAccess({ member }: { member: Member }): ReactNode {
  const { deactivate, reactivate } = useMemberActions(member);
  if (member.active) return <Button label="Deactivate" variant="danger" onPress={deactivate} />;
  return (
    <>
      <Notice
        tone="quiet"
        icon="lock-closed-outline"
        title="Deactivated"
        message="They cannot sign in. Their time and expenses stay, and can be billed."
      />
      <Button label="Reactivate" onPress={reactivate} />
    </>
  );
}

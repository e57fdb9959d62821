import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { TextButton } from '@/components/TextButton';
import { useMe } from '@/services/session/useAccount';

import { InvitationCard } from '../components/InvitationCard';
import { MemberAccess } from '../components/MemberAccess';
import { MemberSummary } from '../components/MemberSummary';
import { useMember } from '../queries';

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const query = useMember(id);
  const edit = (): void => router.navigate({ pathname: '/member-form', params: { id } });
  return (
    <Screen>
      <Header
        title="Team member"
        action={query.data && <TextButton label="Edit" onPress={edit} />}
      />
      <ScrollPage>
        <Loaded query={query}>
          {(member) => (
            <>
              <MemberSummary member={member} />
              {member.active && !member.hasJoined && <InvitationCard member={member} />}
              {member.id !== me.id && <MemberAccess member={member} />}
            </>
          )}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { Header } from '@/components/layout/Header';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Screen } from '@/components/layout/Screen';
import { TextButton } from '@/components/TextButton';

import { MemberRow } from '../components/MemberRow';
import { useTeam } from '../queries';

export function TeamScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const team = useTeam(search);
  const invite = (): void => router.navigate('/member-form');
  return (
    <Screen>
      <Header title="Team" action={<TextButton label="Invite" onPress={invite} />} />
      <OnlineListPage
        header={<SearchInput label="Search name or e-mail" value={search} onChange={setSearch} />}
        list={team}
        renderRow={(member) => <MemberRow member={member} />}
        empty={<NoMatches />}
      />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { MemberForm } from '../components/MemberForm';
import { useMember } from '../queries';

export function MemberFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <FormScreen title={id ? 'Edit team member' : 'Invite a colleague'}>
      {id ? <EditMember id={id} /> : <MemberForm />}
    </FormScreen>
  );
}

function EditMember({ id }: { id: string }): ReactNode {
  const query = useMember(id);
  return <Loaded query={query}>{(member) => <MemberForm member={member} />}</Loaded>;
}

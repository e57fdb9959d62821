import { INVITE_DAYS, type Member } from '@feenote/domain/api/accounts';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { Column } from '@/components/layout/Column';
import { Grid } from '@/components/layout/Grid';
import { Text } from '@/components/Text';

import { useMemberActions } from '../hooks/useMemberActions';

export function InvitationCard({ member }: { member: Member }): ReactNode {
  const { resend, shareLink } = useMemberActions(member);
  return (
    <Card>
      <Column>
        <CardHeading
          icon="mail-outline"
          title="Invited by e-mail"
          subtitle="Has not set a password yet"
          badge={{ label: 'Waiting', tone: 'caution' }}
        />
        <Text variant="detail" color="quiet">
          A link works for {INVITE_DAYS} days, for whoever opens it. If the address is wrong, edit
          it: a new invitation goes out, and the old links stop working.
        </Text>
        <Grid>
          <Button label="Send again" variant="secondary" onPress={resend} />
          <Button label="Share link" icon="share-outline" variant="secondary" onPress={shareLink} />
        </Grid>
      </Column>
    </Card>
  );
}

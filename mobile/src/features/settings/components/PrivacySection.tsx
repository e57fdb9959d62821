import type { ReactNode } from 'react';

import { Group } from '@/components/layout/Group';
import { LinkRow } from '@/components/layout/LinkRow';
import { Section } from '@/components/layout/Section';
import { RequestsLink } from '@/features/deletion/components/RequestsLink';
import { useOwnOutlook } from '@/features/deletion/queries';
import { useIsAdmin } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

export function PrivacySection(): ReactNode {
  const isAdmin = useIsAdmin();
  const { shortDay } = useFormats();
  const eraseOn = useOwnOutlook().data?.request?.eraseOn;
  return (
    <Section title="Privacy">
      <Group>
        {isAdmin && <RequestsLink />}
        <LinkRow
          icon="trash-outline"
          tone="bad"
          title="Delete my data"
          subtitle={eraseOn ? `To be erased on ${shortDay(eraseOn)}` : 'Or download a copy'}
          href="/delete-my-data"
        />
        {isAdmin && (
          <LinkRow
            icon="power-outline"
            tone="bad"
            title="Close the firm"
            subtitle="Export, then erase everything"
            href="/settings/close-firm"
          />
        )}
      </Group>
    </Section>
  );
}

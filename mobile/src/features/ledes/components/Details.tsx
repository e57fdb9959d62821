import type { Case } from '@feenote/domain/api/cases';
import type { LedesGap } from '@feenote/domain/api/ledes';
import type { ReactNode } from 'react';

import { Group } from '@/components/layout/Group';
import { Section } from '@/components/layout/Section';
import { hasBilling, useCase } from '@/features/cases/queries';

import type { Detail } from '../queries';
import { DetailRow } from './DetailRow';

/** What the firm, the client, the case and the timekeepers lack. */
export function Details({ gaps, caseId }: { gaps: LedesGap[]; caseId: string }): ReactNode {
  const matter = useCase(caseId).data;
  const details = matter && hasBilling(matter) ? [...gaps, matterIdDetail(matter)] : gaps;
  if (details.length === 0) return null;
  return (
    <Section title="Details">
      <Group>
        {details.map((detail) => (
          <DetailRow key={`${detail.field} ${detail.id}`} detail={detail} />
        ))}
      </Group>
    </Section>
  );
}

function matterIdDetail({ id, clientMatterId }: Case): Detail {
  const message = clientMatterId ?? 'Optional. Without it, your matter number is sent.';
  return { field: 'clientMatterId', id, value: clientMatterId, message };
}

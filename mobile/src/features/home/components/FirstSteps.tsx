import type { FirstStep } from '@feenote/domain/api/first-steps';
import type { ComponentProps, ReactNode } from 'react';

import { Group } from '@/components/layout/Group';
import { LinkRow } from '@/components/layout/LinkRow';
import { Section } from '@/components/layout/Section';
import { useFormats } from '@/services/useFormats';

import { useFirstSteps } from '../queries';

const ROWS: Record<FirstStep, ComponentProps<typeof LinkRow>> = {
  letterhead: {
    icon: 'business-outline',
    title: 'Fill in your letterhead',
    subtitle: 'Your address, and how to pay you',
    href: '/letterhead-form',
  },
  rate: {
    icon: 'pricetag-outline',
    title: 'Set your hourly rate',
    subtitle: 'So that no time is billed at zero',
    href: '/profile-form',
  },
  colleague: {
    icon: 'person-add-outline',
    title: 'Invite a colleague',
    subtitle: 'Skip this if you work alone',
    href: '/member-form',
  },
  time: {
    icon: 'time-outline',
    title: 'Log your first time',
    subtitle: 'It works with no signal too',
    href: '/time-form',
  },
  invoice: {
    icon: 'document-text-outline',
    title: 'Create your first invoice',
    subtitle: 'Whenever you are ready to bill',
    href: '/invoice-builder',
  },
};

/** Leads a new firm's admin to the first invoice. Each step leaves the list once it is done. */
export function FirstSteps(): ReactNode {
  const { money } = useFormats();
  const { steps = [], unpricedCaseId = null } = useFirstSteps() ?? {};
  if (steps.length === 0 && unpricedCaseId === null) return null;
  return (
    <Section prominent title="First steps">
      <Group>
        {steps.map((step) => (
          <LinkRow key={step} {...ROWS[step]} />
        ))}
        {unpricedCaseId !== null && (
          <LinkRow
            icon="alert-circle-outline"
            tone="caution"
            title={`Some time would bill ${money(0)}`}
            subtitle="Give its case a rate, and reprice it"
            href={{ pathname: '/case-form', params: { id: unpricedCaseId } }}
          />
        )}
      </Group>
    </Section>
  );
}

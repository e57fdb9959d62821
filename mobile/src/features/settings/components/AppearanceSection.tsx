import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section } from '@/components/layout/Section';
import { type Segment, Segments } from '@/components/layout/Segments';
import { useAppServices } from '@/services/app-services';
import type { Appearance } from '@/theme/colors';

const APPEARANCES: Segment<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactNode {
  const { appearance } = useAppServices();
  const chosen = useStore(appearance.store) ?? 'system';
  return (
    <Section title="Appearance">
      <Segments<Appearance> segments={APPEARANCES} value={chosen} onChange={appearance.set} />
    </Section>
  );
}

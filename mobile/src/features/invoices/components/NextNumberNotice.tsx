import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';

import { useNumbering } from '../queries';

export function NextNumberNotice(): ReactNode {
  const numbering = useNumbering().data;
  if (!numbering?.unconfirmedSince) return null;
  return (
    <Notice
      tone="caution"
      title="Confirm the next number"
      message="Feenote was restored from a backup. No invoice can be finalized until you confirm."
      onPress={() => router.navigate('/next-number-form')}
    />
  );
}

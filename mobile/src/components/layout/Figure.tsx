import type { ReactNode } from 'react';

import type { TextColor } from '@/theme/colors';

import { Text } from '../Text';
import { Column } from './Column';

interface Props {
  label: string;
  value: string;
  note?: string;
  color?: TextColor;
}

/** A large sum or duration under its label. */
export function Figure({ label, value, note, color }: Props): ReactNode {
  return (
    <Column gap="tiny">
      <Text variant="label" color="quiet">
        {label}
      </Text>
      <Text variant="headline" color={color} tabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="detail" color="quiet">
          {note}
        </Text>
      )}
    </Column>
  );
}

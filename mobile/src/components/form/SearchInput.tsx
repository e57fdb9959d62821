import { LIMITS } from '@feenote/domain/limits';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from './Input';

interface Props extends Pick<InputProps, 'as'> {
  label: string;
  value: string;
  onChange: (search: string) => void;
}

export function SearchInput({ label, value, onChange, as }: Props): ReactNode {
  const clear = (
    <IconButton icon="close" label="Clear search" color="quiet" onPress={() => onChange('')} />
  );
  return (
    <Input
      as={as}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.name}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search-outline" />}
      trailing={value !== '' && clear}
    />
  );
}

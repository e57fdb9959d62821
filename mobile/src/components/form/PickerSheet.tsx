import type { ReactNode } from 'react';

import { type Option, type OptionSource, searchAmong } from './options';
import { OptionSearchList } from './OptionSearchList';
import { EmptyNote } from '../feedback/EmptyNote';
import { Icon } from '../Icon';
import { Group } from '../layout/Group';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';

interface Props {
  title: string;
  source: OptionSource;
  chosenValue?: string | null;
  /** What to say when there is nothing to pick from at all. */
  emptyMessage?: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 12;

/** A short fixed list gets a sheet of its own height, and any other a tall one with a search box. */
export function PickerSheet(props: Props): ReactNode {
  const { title, source, chosenValue, onPick, onClose } = props;
  const { emptyMessage = 'There is nothing to choose from.' } = props;
  const heading = (
    <Text variant="heading" role="heading">
      {title}
    </Text>
  );

  function pick(value: string): void {
    onPick(value);
    onClose();
  }

  function renderOption({ value, label, note }: Option): ReactNode {
    return (
      <ListRow
        key={value}
        role="radio"
        aria-checked={value === chosenValue}
        title={label}
        subtitle={note}
        trailing={value === chosenValue && <Icon name="checkmark" color="accent" />}
        onPress={() => pick(value)}
      />
    );
  }

  if (Array.isArray(source) && source.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet onClose={onClose}>
        {heading}
        {source.length > 0 ? (
          <Group>{source.map(renderOption)}</Group>
        ) : (
          <EmptyNote>{emptyMessage}</EmptyNote>
        )}
      </Sheet>
    );
  }

  return (
    <Sheet tall onClose={onClose}>
      <OptionSearchList
        heading={heading}
        search={Array.isArray(source) ? searchAmong(source) : source}
        renderOption={renderOption}
        emptyMessage={emptyMessage}
      />
    </Sheet>
  );
}

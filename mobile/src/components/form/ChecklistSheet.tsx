import { keyBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { type Option, searchAmong } from './options';
import { OptionSearchList } from './OptionSearchList';
import { Row } from '../layout/Row';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface Props<Item> {
  title: string;
  items: Item[];
  /** The words that a search finds an item by. */
  describe: (item: Item) => { title: string; subtitle: string };
  renderRow: (item: Item) => ReactNode;
  onClose: () => void;
}

export function ChecklistSheet<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { title, items, describe, renderRow, onClose } = props;
  const itemsById = keyBy(items, (item) => item.id);

  function toOption(item: Item): Option {
    const words = describe(item);
    return { value: item.id, label: words.title, note: words.subtitle };
  }

  function renderOption({ value }: Option): ReactNode {
    const item = itemsById[value];
    return item && renderRow(item);
  }

  const heading = (
    <Row spread>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <TextButton label="Done" onPress={onClose} />
    </Row>
  );
  return (
    <Sheet tall onClose={onClose}>
      <OptionSearchList
        heading={heading}
        search={searchAmong(items.map(toOption))}
        renderOption={renderOption}
        emptyMessage="There is nothing to tick."
      />
    </Sheet>
  );
}

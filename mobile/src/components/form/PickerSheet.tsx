import { BottomSheetFlatList, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '@/theme/theme';

import { EmptyNote } from '../feedback/EmptyNote';
import { Icon } from '../Icon';
import { GroupSlice } from '../layout/GroupSlice';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';
import { type Option, type OptionSource, searchAmong } from './options';
import { SearchInput } from './SearchInput';

interface Props {
  title: string;
  source: OptionSource;
  chosenValue?: string | null;
  /** What to say when there is nothing to pick from at all. */
  emptyMessage?: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 10;

export function PickerSheet(props: Props): ReactNode {
  return (
    <Sheet tall onClose={props.onClose}>
      <Choices {...props} />
    </Sheet>
  );
}

function Choices({ title, source, chosenValue, emptyMessage, onPick, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const isShortList = Array.isArray(source) && source.length <= MOST_WITHOUT_SEARCH;
  const search = Array.isArray(source) ? searchAmong(source) : source;
  const options = search(text);
  const emptyNote = text === '' && emptyMessage ? emptyMessage : 'Nothing matches.';

  function pick({ value }: Option): void {
    onPick(value);
    onClose();
  }

  return (
    <>
      <View style={styles.top}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {!isShortList && (
          <SearchInput as={BottomSheetTextInput} label="Search" value={text} onChange={setText} />
        )}
      </View>
      <BottomSheetFlatList<Option>
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item, index }) => (
          <GroupSlice index={index} count={options.length}>
            <ListRow
              role="radio"
              aria-checked={item.value === chosenValue}
              title={item.label}
              subtitle={item.note}
              trailing={item.value === chosenValue && <Icon name="checkmark" color="accent" />}
              onPress={() => pick(item)}
            />
          </GroupSlice>
        )}
        ListEmptyComponent={<EmptyNote>{emptyNote}</EmptyNote>}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.edge }]}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  top: { gap: space.medium, paddingHorizontal: space.edge, paddingBottom: space.medium },
  list: { paddingHorizontal: space.edge },
}));

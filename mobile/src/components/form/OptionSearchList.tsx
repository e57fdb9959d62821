import { BottomSheetFlatList, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '@/theme/theme';

import type { Option, OptionSearch } from './options';
import { SearchInput } from './SearchInput';
import { EmptyNote } from '../feedback/EmptyNote';
import { GroupSlice } from '../layout/GroupSlice';

interface Props {
  heading: ReactNode;
  search: OptionSearch;
  renderOption: (option: Option) => ReactNode;
  emptyMessage: string;
}

/** The content of a tall sheet: a search box over the options that match it. */
export function OptionSearchList({
  heading,
  search,
  renderOption,
  emptyMessage,
}: Props): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const options = search(text);

  return (
    <>
      <View style={styles.top}>
        {heading}
        <SearchInput as={BottomSheetTextInput} label="Search" value={text} onChange={setText} />
      </View>
      <BottomSheetFlatList<Option>
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item, index }) => (
          <GroupSlice index={index} count={options.length}>
            {renderOption(item)}
          </GroupSlice>
        )}
        ListEmptyComponent={
          <EmptyNote>{text === '' ? emptyMessage : 'Nothing matches.'}</EmptyNote>
        }
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.edge }]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  top: { gap: space.medium, paddingHorizontal: space.edge, paddingBottom: space.medium },
  list: { paddingHorizontal: space.edge },
}));

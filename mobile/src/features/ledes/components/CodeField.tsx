import type { CodeName } from '@feenote/domain/ledes/utbms';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';

import type { FormControl } from '@/components/form/field-props';
import type { Option } from '@/components/form/options';
import { PickerSheet } from '@/components/form/PickerSheet';
import { ListRow } from '@/components/layout/ListRow';

import { CODE_LABELS, codeInWords, searchCodes } from '../options';

interface Props<Values extends FieldValues> {
  control: FormControl<Values>;
  name: CodeName & Path<Values>;
}

const NO_CODE: Option = { value: '', label: 'No code' };

/** A row of a `Group` that picks a UTBMS code. */
export function CodeField<Values extends FieldValues>({ control, name }: Props<Values>): ReactNode {
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const code: string | null = field.value;

  function search(text: string): Option[] {
    const options = searchCodes(name, text);
    return code && text === '' ? [NO_CODE, ...options] : options;
  }

  return (
    <>
      <ListRow
        title={CODE_LABELS[name]}
        value={code ? codeInWords(name, code) : 'None'}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={CODE_LABELS[name]}
          source={search}
          chosenValue={code}
          onPick={(value) => field.onChange(value || null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

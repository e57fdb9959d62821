import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/form/field-props';
import type { Option } from '@/components/form/options';
import { PickerField } from '@/components/form/PickerField';

import { useCaseOptions } from '../hooks/useCaseOptions';

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  /** Offers "No case", whose value is the empty string. */
  isOptional?: boolean;
  beforePick?: (caseId: string) => void;
}

const NO_CASE: Option = { value: '', label: 'No case' };

export function CaseField<Values extends FieldValues>({
  isOptional,
  ...props
}: Props<Values>): ReactNode {
  const { search, ...options } = useCaseOptions();
  return (
    <PickerField
      placeholder={isOptional ? NO_CASE.label : 'Choose a case'}
      source={(text) => (isOptional && text === '' ? [NO_CASE, ...search(text)] : search(text))}
      {...options}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/form/field-props';
import { PickerField } from '@/components/form/PickerField';

import { useCaseOptions } from '../hooks/useCaseOptions';

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  beforePick?: (caseId: string) => void;
}

export function CaseField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const options = useCaseOptions();
  return <PickerField placeholder="Choose a case" {...options} {...props} />;
}

import { exportFormatSchema } from '@feenote/domain/api/documents';
import type { SendingFields } from '@feenote/domain/api/sending';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import type { FormControl } from '@/components/form/field-props';
import { CheckRow } from '@/components/layout/CheckRow';
import { Group } from '@/components/layout/Group';
import { EXPORT_FORMATS } from '@/features/invoices/export-formats';

export function AttachmentsField({ control }: { control: FormControl<SendingFields> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'formats' });
  return (
    <Field label="Attach" error={fieldState.error?.message}>
      <Group>
        {exportFormatSchema.options.map((format) => (
          <CheckRow
            key={format}
            title={EXPORT_FORMATS[format].label}
            subtitle={EXPORT_FORMATS[format].note}
            isTicked={field.value.includes(format)}
            onPress={() => field.onChange(xor(field.value, [format]))}
          />
        ))}
      </Group>
    </Field>
  );
}

import {
  type NextNumber,
  nextNumberSchema,
  type Numbering,
  numberingSchema,
} from '@feenote/domain/api/firm';
import { localDay } from '@feenote/domain/days';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { NumberField } from '@/components/form/NumberField';
import { useModalForm } from '@/components/form/useModalForm';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Text } from '@/components/Text';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';

export function NextNumberForm({ numbering }: { numbering: Numbering }): ReactNode {
  const { invoicePrefix, nextInvoiceNo, unconfirmedSince } = numbering;
  const { typed, day } = useFormats();
  const change = useOnlineChange();
  const { control, submit, finish } = useModalForm(
    z.object({ nextInvoiceNo: typed.number.pipe(nextNumberSchema.shape.nextInvoiceNo) }),
    { nextInvoiceNo: typed.number.encode(nextInvoiceNo) },
  );

  async function save(next: NextNumber): Promise<void> {
    await change((api) => api.post('/firm/numbering', numberingSchema, next));
    finish(`The next invoice is ${invoicePrefix}${next.nextInvoiceNo}`);
  }

  return (
    <FormBody control={control} footer={<Button label="Confirm" onPress={() => submit(save)} />}>
      <Text color="quiet">
        Invoices finalized after the backup are no longer in Feenote, but clients may have them.
        Find the last number you used in your mail or your books, so that none is used twice.
      </Text>
      {unconfirmedSince !== null && (
        <Card>
          <Fact label="Backup made" value={day(localDay(new Date(unconfirmedSince)))} />
          <Fact label="Feenote would use" value={`${invoicePrefix}${nextInvoiceNo}`} />
        </Card>
      )}
      <NumberField
        control={control}
        name="nextInvoiceNo"
        label="Next number"
        hint="One above the last that you used."
        typed={typed.number}
        inputMode="numeric"
      />
    </FormBody>
  );
}

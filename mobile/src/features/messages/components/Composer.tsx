import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FieldNote } from '@/components/form/FieldNote';
import { FormError } from '@/components/form/FormError';
import { Input } from '@/components/form/Input';
import { BottomBar } from '@/components/layout/BottomBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';

import { SendButton } from './SendButton';
import { useComposer } from '../hooks/useComposer';

export function Composer({
  clientId,
  onSent,
}: {
  clientId: string;
  onSent: () => void;
}): ReactNode {
  const { control, send } = useComposer(clientId, onSent);
  const { field, fieldState } = useController({ control, name: 'body' });
  const { value, onChange } = field;
  const isBlank = value.trim() === '';
  return (
    <BottomBar>
      <FormError control={control} />
      {!isBlank && <FieldNote error={fieldState.error?.message} />}
      <Row align="flex-end">
        <Column flex={1}>
          <Input
            aria-label="Message"
            placeholder="Write a message"
            value={value}
            onChangeText={onChange}
            multiline
            grows
          />
        </Column>
        <SendButton onPress={send} disabled={isBlank} />
      </Row>
    </BottomBar>
  );
}

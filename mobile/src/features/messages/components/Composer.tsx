import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { Input } from '@/components/form/Input';
import { BottomBar } from '@/components/layout/BottomBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';

import { SendButton } from './SendButton';
import { useComposer } from '../hooks/useComposer';

interface Props {
  clientId: string;
  onSent: () => void;
}

export function Composer({ clientId, onSent }: Props): ReactNode {
  const { text, setText, send, failure } = useComposer(clientId, onSent);
  return (
    <BottomBar>
      {failure !== undefined && <Notice tone="bad" message={failure} />}
      <Row align="flex-end">
        <Column flex={1}>
          <Input
            aria-label="Message"
            placeholder="Write a message"
            value={text}
            onChangeText={setText}
            multiline
            grows
          />
        </Column>
        <SendButton onPress={send} disabled={text.trim() === ''} />
      </Row>
    </BottomBar>
  );
}

import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { Field } from '@/components/form/Field';
import { ActionTile } from '@/components/layout/ActionTile';
import { Column } from '@/components/layout/Column';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { type MenuItem, MenuSheet } from '@/components/layout/MenuSheet';
import { Row } from '@/components/layout/Row';
import { useDevice } from '@/device/useDevice';
import type { LocalRecord } from '@/storage/local-record';

import { ReceiptRefusal } from './ReceiptRefusal';
import { ReceiptRow } from './ReceiptRow';
import type { ReceiptDraft } from '../hooks/useReceiptDraft';
import { useSavedReceipt } from '../hooks/useSavedReceipt';

interface Props {
  opened: LocalRecord<'expense'>;
  draft: ReceiptDraft;
}

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', label: 'Take photo' },
  { source: 'library', icon: 'images-outline', label: 'Choose photo' },
] as const;

export function ReceiptField({ opened, draft }: Props): ReactNode {
  const saved = useSavedReceipt(opened);
  const { url, waiting } =
    draft.photo === undefined ? saved : { url: draft.photo?.url, waiting: undefined };
  return (
    <Field label="Receipt">
      <Column gap="small">
        {waiting && <ReceiptRefusal waiting={waiting} />}
        <PickProblem problem={draft.problem} />
        {url ? (
          <Group>
            <ReceiptRow url={url} bytes={draft.photo?.bytes} isWaiting={Boolean(waiting)} />
            <ChangeRow draft={draft} />
          </Group>
        ) : (
          <Row>
            {SOURCES.map(({ source, ...tile }) => (
              <ActionTile key={source} {...tile} onPress={() => draft.pick(source)} />
            ))}
          </Row>
        )}
      </Column>
    </Field>
  );
}

function ChangeRow({ draft }: Pick<Props, 'draft'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const items: MenuItem[] = [
    ...SOURCES.map(({ source, icon, label }) => ({
      icon,
      label,
      action: () => draft.pick(source),
    })),
    { icon: 'trash-outline', label: 'Remove receipt', isDestructive: true, action: draft.remove },
  ];

  return (
    <>
      <ListRow title="Replace or remove" titleColor="accent" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title="Receipt" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PickProblem({ problem }: Pick<ReceiptDraft, 'problem'>): ReactNode {
  const { openSettings } = useDevice();
  if (problem === null) return null;
  if (problem === 'failed') {
    return <Notice tone="bad" message="That photo could not be read. Try again, or use another." />;
  }
  return (
    <Notice
      tone="caution"
      icon="camera-outline"
      title="Allow the camera in Settings"
      message="Feenote has no access to it. You can still choose a photo, or save without a receipt."
      onPress={() => void openSettings()}
    />
  );
}

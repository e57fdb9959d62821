import { type ReactNode, useState } from 'react';

import { PickerSheet } from '@/components/form/PickerSheet';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/layout/ListRow';

import { useSaveChoice } from '../hooks/useSaveChoice';
import { TITLE_OPTIONS } from '../options';
import { type Detail, useSaveDetail } from '../queries';
import { IdForm } from './IdForm';

const LOOKS: Record<Detail['field'], { label: string; icon: IconName }> = {
  ledesFirmId: { label: 'LEDES firm ID', icon: 'business-outline' },
  code: { label: 'Client code', icon: 'people-outline' },
  matterNo: { label: 'Matter number', icon: 'briefcase-outline' },
  clientMatterId: { label: 'Client’s matter ID', icon: 'briefcase-outline' },
  timekeeperId: { label: 'Timekeeper ID', icon: 'id-card-outline' },
  timekeeperTitle: { label: 'Title', icon: 'ribbon-outline' },
};

/** A detail that is mended where it is listed. */
export function DetailRow({ detail }: { detail: Detail }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const save = useSaveDetail(detail);
  const { label, icon } = LOOKS[detail.field];
  const { saveChoice, isSaving } = useSaveChoice(label, save);
  const isOptional = detail.field === 'clientMatterId';
  const close = (): void => setIsOpen(false);

  if (isOpen && detail.field !== 'timekeeperTitle') {
    return (
      <IdForm label={label} detail={detail} isOptional={isOptional} save={save} onClose={close} />
    );
  }
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone={isOptional ? 'accent' : 'caution'} />}
        title={label}
        subtitle={isSaving ? 'Saving…' : detail.message}
        chevron
        onPress={() => setIsOpen(!isSaving)}
      />
      {isOpen && (
        <PickerSheet title={label} source={TITLE_OPTIONS} onPick={saveChoice} onClose={close} />
      )}
    </>
  );
}

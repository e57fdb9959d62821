import type { Case } from '@feenote/domain/api/cases';
import { isSharedKind } from '@feenote/domain/api/sync';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Notice } from '@/components/feedback/Notice';
import type { FormControl } from '@/components/form/field-props';
import { DISCARD_QUESTION } from '@/components/form/useModalForm';
import { Icon } from '@/components/Icon';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { useAction } from '@/components/useAction';
import { useDevice } from '@/device/useDevice';
import { useUnsentCount } from '@/services/sync/useUnsentCount';
import { shownFields } from '@/storage/local-record';

import type { BuilderValues } from '../builder-form';

interface Props {
  control: FormControl<BuilderValues>;
  matter: Case;
  onChange?: () => void;
}

export function BilledCase({ control, matter, onChange }: Props): ReactNode {
  const { confirm } = useDevice();
  const { isDirty } = useFormState({ control });
  const undecidedCount = useUnsentCount(
    (local) =>
      !isSharedKind(local.kind) &&
      local.setback !== null &&
      shownFields(local)?.caseId === matter.id,
  );
  const change = useAction(async () => {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onChange?.();
  });

  return (
    <>
      <Group>
        <ListRow
          title={matter.title}
          subtitle={matter.clientName}
          trailing={onChange && <Icon name="chevron-down" size={18} />}
          onPress={onChange && change.run}
        />
      </Group>
      {undecidedCount > 0 && (
        <Notice
          tone="caution"
          message={`This leaves out ${formatCount(undecidedCount, 'change')} waiting for your decision in the Timesheet.`}
        />
      )}
    </>
  );
}

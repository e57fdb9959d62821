import { formatCount } from '@feenote/domain/formats';
import type { CodeName } from '@feenote/domain/ledes/utbms';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/form/PickerSheet';

import { useSaveChoice } from '../hooks/useSaveChoice';
import { CODE_LABELS, searchCodes } from '../options';

interface Props {
  name: CodeName;
  lineCount: number;
  isNeeded: boolean;
  save: (code: string) => Promise<void>;
}

export function CodeButton({ name, lineCount, isNeeded, save }: Props): ReactNode {
  const label = CODE_LABELS[name];
  const [isPicking, setIsPicking] = useState(false);
  const { saveChoice, isSaving } = useSaveChoice(label, save);
  return (
    <>
      <Button
        label={`Set ${label.toLowerCase()} for ${formatCount(lineCount, 'line')}`}
        variant={isNeeded ? 'primary' : 'secondary'}
        busy={isSaving}
        onPress={() => setIsPicking(!isSaving)}
      />
      {isPicking && (
        <PickerSheet
          title={label}
          source={(text) => searchCodes(name, text)}
          onPick={saveChoice}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

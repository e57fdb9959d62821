import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Grid } from '@/components/layout/Grid';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/Text';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';
import type { LocalRecord } from '@/storage/local-record';

import { compareLines, type Version } from '../versions';
import { Comparison } from './Comparison';
import { VersionCard } from './VersionCard';

interface Props {
  local: LocalRecord;
  /** What to call the record: `entry`. */
  noun: string;
  mine: Version;
  theirs: Version;
  /** Absent where the record can no longer be edited. */
  onEdit?: () => void;
  onClose: () => void;
}

const DISCARD: Question = {
  title: 'Discard your change?',
  message: 'It is only on this phone, and cannot be brought back.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** Lets the person decide about a change that the server did not take. */
export function SetbackSheet(props: Props): ReactNode {
  const isConflict = props.local.setback?.outcome === 'conflict';
  return (
    <Sheet onClose={props.onClose}>
      {isConflict ? <Conflict {...props} /> : <Refusal {...props} />}
    </Sheet>
  );
}

function Conflict({ local, noun, mine, theirs, onClose }: Props): ReactNode {
  const { editor } = useAccount();

  function decide(keep: (local: LocalRecord) => void): void {
    onClose();
    keep(local);
  }

  return (
    <>
      <Comparison title={`This ${noun} changed elsewhere`} mine={mine} theirs={theirs} />
      <Grid>
        <Button label="Keep mine" onPress={() => decide(editor.keepMine)} />
        <Button label="Keep server" variant="secondary" onPress={() => decide(editor.keepServer)} />
      </Grid>
    </>
  );
}

function Refusal({ local, noun, mine, theirs, onEdit, onClose }: Props): ReactNode {
  const { editor } = useAccount();
  const { confirm } = useDevice();

  function closeThen(action: () => void): void {
    onClose();
    action();
  }

  async function discard(): Promise<void> {
    if (await confirm(DISCARD)) closeThen(() => editor.keepServer(local));
  }

  return (
    <>
      <Text variant="heading" role="heading">{`This ${noun} was not accepted`}</Text>
      <Notice tone="bad" message={local.setback?.message ?? ''} />
      <VersionCard label="On this phone" lines={compareLines(mine, theirs)} />
      <Grid>
        {onEdit && <Button label="Edit" onPress={() => closeThen(onEdit)} />}
        <Button
          label="Try again"
          variant="secondary"
          onPress={() => closeThen(() => editor.keepMine(local))}
        />
      </Grid>
      <Button label="Discard my change" variant="danger" onPress={discard} />
    </>
  );
}

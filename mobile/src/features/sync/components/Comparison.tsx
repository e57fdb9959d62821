import type { ReactNode } from 'react';

import { joinDetails } from '@/components/join-details';
import { Column } from '@/components/layout/Column';
import { Grid } from '@/components/layout/Grid';
import { Text } from '@/components/Text';

import { compareLines, isProse, type Line, type Version } from '../versions';
import { VersionCard } from './VersionCard';

interface Props {
  title: string;
  mine: Version;
  theirs: Version;
}

/** Says once what two versions share, and sets the rest side by side. */
export function Comparison({ title, mine, theirs }: Props): ReactNode {
  const myLines = compareLines(mine, theirs);
  const shared = myLines.some(differs) ? myLines.filter((line) => !differs(line)) : [];
  const unshared = (lines: Line[]): Line[] => (shared.length > 0 ? lines.filter(differs) : lines);
  const onPhone = unshared(myLines);
  const onServer = unshared(compareLines(theirs, mine));
  const Pair = [...onPhone, ...onServer].some(isProse) ? Column : Grid;
  return (
    <>
      <Column gap="none">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="quiet" numberOfLines={3}>
          {joinDetails(...shared.map((line) => line.text)) || 'Choose the version to keep.'}
        </Text>
      </Column>
      <Pair>
        <VersionCard label="On this phone" lines={onPhone} />
        <VersionCard label="On the server" lines={onServer} />
      </Pair>
    </>
  );
}

function differs(line: Line): boolean {
  return line.differs;
}

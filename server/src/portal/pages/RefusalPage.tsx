import type { VNode } from 'preact';

import { PortalPage } from './PortalPage.tsx';
import { UnsentText } from './UnsentText.tsx';
import { Notice } from '../../pages/Notice.tsx';
import { ProblemPage } from '../../pages/ProblemPage.tsx';
import type { Visit } from '../visit.ts';

interface Props {
  /** Missing where the request was refused before its client was admitted. */
  visit?: Visit;
  message: string;
  unsentText?: string;
}

const TITLE = 'That did not work';

export function RefusalPage({ visit, message, unsentText }: Props): VNode {
  const unsent = unsentText && <UnsentText text={unsentText} />;
  if (!visit) return <ProblemPage message={message}>{unsent}</ProblemPage>;
  return (
    <PortalPage visit={visit} title={TITLE}>
      <Notice tone="caution" title={TITLE} text={message} />
      {unsent}
    </PortalPage>
  );
}

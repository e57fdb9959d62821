import type { VNode } from 'preact';

import { Notice } from '../../pages/Notice.tsx';

/** A client's open request. `dueOn` is the day as it is shown. */
export function RequestNotice({ firmName, dueOn }: { firmName: string; dueOn: string }): VNode {
  return (
    <Notice
      tone="accent"
      title="Your request is with the firm"
      text={`${firmName} will answer by e-mail no later than ${dueOn}. Until it does, you can withdraw the request.`}
    />
  );
}

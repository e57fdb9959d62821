import type { ComponentChildren, VNode } from 'preact';

import type { Visit } from '../visit.ts';

interface Props {
  visit: Visit;
  action: string;
  children: ComponentChildren;
}

export function Form({ visit, action, children }: Props): VNode {
  return (
    <form class="stack" method="post" action={action}>
      <input type="hidden" name="formToken" value={visit.formToken} />
      {children}
    </form>
  );
}

import type { VNode } from 'preact';

import { Icon, type IconName } from './Icon.tsx';

/** One kind of data, and what a deletion does with it. */
export interface Fate {
  icon: IconName;
  title: string;
  detail: string;
}

export interface FateLists {
  erased: Fate[];
  kept: Fate[];
}

interface GroupProps {
  heading: string;
  tone: 'bad' | 'quiet';
  fates: Fate[];
}

export function Fates({ erased, kept }: FateLists): VNode {
  return (
    <>
      <Group heading="What is erased" tone="bad" fates={erased} />
      {kept.length > 0 && <Group heading="What is kept" tone="quiet" fates={kept} />}
    </>
  );
}

function Group({ heading, tone, fates }: GroupProps): VNode {
  return (
    <section class="group">
      <h2>{heading}</h2>
      <ul class="card">
        {fates.map(({ icon, title, detail }) => (
          <li key={title}>
            <span class={`tile tone-${tone}`}>
              <Icon name={icon} />
            </span>
            <div>
              <strong>{title}</strong>
              <p class="quiet">{detail}</p>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}

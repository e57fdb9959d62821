import type { VNode } from 'preact';

interface Props {
  title: string;
  action: string;
  name: string;
  /** Each button's label, by its value. */
  labels: Record<string, string>;
  current: string;
  children: string;
}

export function ChoiceForm({ title, action, name, labels, current, children }: Props): VNode {
  return (
    <form class="control wide" method="post" action={action}>
      <div>
        <strong>{title}</strong>
        <p class="quiet">{children}</p>
      </div>
      <div class="choices">
        {Object.entries(labels).map(([value, label]) => (
          <button
            key={value}
            class={value === current ? 'button' : 'button plain'}
            name={name}
            value={value}
            aria-pressed={value === current}
          >
            {label}
          </button>
        ))}
      </div>
    </form>
  );
}

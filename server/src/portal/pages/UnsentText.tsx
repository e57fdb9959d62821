import type { VNode } from 'preact';

export function UnsentText({ text }: { text: string }): VNode {
  return (
    <section class="card stack">
      <h2>Your message was not sent. Copy it to keep it.</h2>
      <p class="written" dir="auto">
        {text}
      </p>
    </section>
  );
}

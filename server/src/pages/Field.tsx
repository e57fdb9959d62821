import type { InputHTMLAttributes, VNode } from 'preact';

type Props = InputHTMLAttributes & { label: string; name: string; hint?: string; error?: string };

export function Field({ label, hint, error, ...input }: Props): VNode {
  const note = error ?? hint;
  const noteId = note && `${input.name}-note`;
  return (
    <div class="field">
      <label for={input.name}>{label}</label>
      <input {...input} id={input.name} aria-describedby={noteId} aria-invalid={Boolean(error)} />
      {note && (
        <p id={noteId} class={error ? 'bad' : 'quiet'}>
          {note}
        </p>
      )}
    </div>
  );
}

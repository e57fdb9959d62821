import { initialsOf } from '@feenote/domain/initials';
import type { ComponentChildren, VNode } from 'preact';

interface Props {
  title: string;
  /** Whose page this is: the firm's name, wherever it is known. */
  owner: string;
  caption?: string;
  children: ComponentChildren;
}

export function Page({ title, owner, caption, children }: Props): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · ${owner}`}</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/fonts/index.css" />
        <link rel="stylesheet" href="/assets/pages.css" />
      </head>
      <body>
        <header class="masthead">
          <span class="monogram" aria-hidden="true">
            {initialsOf(owner)}
          </span>
          <div>
            <strong>{owner}</strong>
            {caption && <p class="quiet">{caption}</p>}
          </div>
        </header>
        <main class="stack">{children}</main>
      </body>
    </html>
  );
}

import { initialsOf } from '@feenote/domain/initials';
import type { ComponentChildren, VNode } from 'preact';

interface Props {
  title: string;
  /** Whose page this is: the firm's name, wherever it is known. */
  owner: string;
  caption?: string;
  /** A file in `public/` with styles beyond those that all pages share. */
  styleSheet?: string;
  tabs?: VNode;
  footer?: VNode;
  children: ComponentChildren;
}

export function Page({ title, owner, caption, styleSheet, tabs, footer, children }: Props): VNode {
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
        {styleSheet && <link rel="stylesheet" href={`/assets/${styleSheet}`} />}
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
        {tabs}
        <main class="stack">{children}</main>
        {footer && <footer>{footer}</footer>}
      </body>
    </html>
  );
}

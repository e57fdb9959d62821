import { initialsOf } from '@feenote/domain/initials';
import type { ComponentChildren, VNode } from 'preact';

interface Props {
  title: string;
  /** Whose page this is: the firm's name, wherever it is known, and otherwise Feenote's. */
  owner?: string;
  caption?: string;
  /** A file in `public/` with styles beyond those that all pages share. */
  styleSheet?: string;
  tabs?: VNode;
  footer?: VNode;
  children: ComponentChildren;
}

const PRODUCT = 'Feenote';

export function Page({ title, owner, caption, styleSheet, tabs, footer, children }: Props): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · ${owner ?? PRODUCT}`}</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/fonts/index.css" />
        <link rel="stylesheet" href="/assets/pages.css" />
        {styleSheet && <link rel="stylesheet" href={`/assets/${styleSheet}`} />}
      </head>
      <body>
        <Masthead owner={owner} caption={caption} />
        {tabs}
        <main class="stack">{children}</main>
        {footer && <footer>{footer}</footer>}
      </body>
    </html>
  );
}

function Masthead({ owner, caption }: Pick<Props, 'owner' | 'caption'>): VNode {
  return (
    <header class="masthead">
      {owner ? (
        <span class="monogram" aria-hidden="true">
          {initialsOf(owner)}
        </span>
      ) : (
        <img class="emblem" src="/assets/icon.svg" alt="" />
      )}
      <div>
        <strong>{owner ?? PRODUCT}</strong>
        {caption && <p class="quiet">{caption}</p>}
      </div>
    </header>
  );
}

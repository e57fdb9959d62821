import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

import type { Figure, InvoiceDocument } from '../document-model.ts';
import { isLongAmount } from '../look.ts';
import { LinesTable } from './LinesTable.tsx';
import { STYLES } from './styles.ts';

const LOAD_NOTHING = "default-src 'none'; style-src 'unsafe-inline'";

export function renderHtml(document: InvoiceDocument): string {
  return `<!doctype html>${renderToString(<Sheet {...document} />)}`;
}

function Sheet(document: InvoiceDocument): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <meta http-equiv="Content-Security-Policy" content={LOAD_NOTHING} />
        <title>{document.name}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        {document.mark && <p class="mark">{document.mark}</p>}
        <Letterhead {...document} />
        <main>
          <Addressees {...document} />
          {document.tables.map((table) => (
            <LinesTable key={table.title} {...table} />
          ))}
        </main>
        <Closing {...document} />
      </body>
    </html>
  );
}

function Letterhead({ title, firm, facts }: InvoiceDocument): VNode {
  return (
    <header>
      <div>
        <h1>{firm.name}</h1>
        <p class="details">{firm.details.join('\n')}</p>
      </div>
      <div>
        <p class="title">{title}</p>
        <Figures figures={facts} />
      </div>
    </header>
  );
}

function Addressees({ client, matter, amountDue }: InvoiceDocument): VNode {
  return (
    <div class="parties">
      {[client, matter].map(({ label, name, details }) => (
        <section key={label}>
          <h2>{label}</h2>
          <p class="party">{name}</p>
          <p class="details">{details.join('\n')}</p>
        </section>
      ))}
      <section class="due">
        <h2>{amountDue.label}</h2>
        <p class={isLongAmount(amountDue.value) ? 'long' : undefined}>{amountDue.value}</p>
      </section>
    </div>
  );
}

function Closing({ totals, notes }: InvoiceDocument): VNode {
  return (
    <footer>
      <div>
        {notes.map(({ title, text }) => (
          <section key={title}>
            <h2>{title}</h2>
            <p>{text}</p>
          </section>
        ))}
      </div>
      <Figures figures={totals} />
    </footer>
  );
}

function Figures({ figures }: { figures: Figure[] }): VNode {
  return (
    <dl>
      {figures.map(({ label, value, strong }, position) => (
        <div key={position} class={strong ? 'strong' : undefined}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

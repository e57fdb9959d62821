import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces.js';

import type { Figure, InvoiceDocument, Party } from './document-model.ts';
import { BODY_STYLE, COLORS, STYLES } from './pdf-styles.ts';
import { linesTable, totalsTable } from './pdf-tables.ts';

const MARGIN = 50;

// pdfmake drops a block that must not break but is taller than a page.
const MOST_TOTALS_KEPT_TOGETHER = 20;

export function layOutPdf(document: InvoiceDocument): TDocumentDefinitions {
  return {
    info: { title: document.name, author: document.firm.name, creator: 'Feenote' },
    pageSize: 'LETTER',
    pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 10],
    defaultStyle: BODY_STYLE,
    styles: STYLES,
    watermark: document.mark ? { text: document.mark, opacity: 0.06, bold: true } : undefined,
    footer: (page, pageCount) => footer(document, `Page ${page} of ${pageCount}`),
    content: [
      letterhead(document),
      addressees(document),
      ...document.tables.map(linesTable),
      closing(document),
    ],
  };
}

function letterhead({ firm, facts }: InvoiceDocument): Content {
  return {
    columns: [
      [{ text: firm.name, style: 'firm' }, details(firm)],
      { width: 150, stack: [{ text: 'Invoice', style: 'title' }, ...facts.map(fact)] },
    ],
    columnGap: 24,
  };
}

function fact({ label, value }: Figure): Content {
  return {
    columns: [
      { text: label, style: 'quiet', width: 40 },
      { text: value, alignment: 'right' },
    ],
  };
}

function addressees({ client, matter, amountDue }: InvoiceDocument): Content {
  return {
    columns: [party('Bill to', client), party('Matter', matter), highlight(amountDue)],
    columnGap: 24,
    margin: [0, 28, 0, 6],
  };
}

function party(label: string, who: Party): Column {
  return [{ text: label, style: 'label' }, { text: who.name, style: 'party' }, details(who)];
}

function details(who: Party): Content {
  return { text: who.details.join('\n'), style: 'quiet' };
}

function highlight({ label, value }: Figure): Column {
  const stack = [
    { text: label, style: 'label' },
    { text: value, style: 'amountDue' },
  ];
  return {
    width: 150,
    table: {
      widths: ['*'],
      body: [[{ stack, fillColor: COLORS.accentTint, margin: [12, 9, 12, 5] }]],
    },
    layout: 'noBorders',
  };
}

function closing({ notes, totals }: InvoiceDocument): Content {
  const noteTexts = notes.flatMap(({ title, text }) => [
    { text: title, style: 'label', marginTop: 5 },
    { text, marginTop: 3, marginBottom: 8 },
  ]);
  const unbreakable = totals.length <= MOST_TOTALS_KEPT_TOGETHER;
  return {
    columns: [{ stack: noteTexts }, { width: 230, stack: [totalsTable(totals)], unbreakable }],
    columnGap: 40,
    marginTop: 16,
  };
}

function footer({ firm, name }: InvoiceDocument, position: string): Content {
  return {
    columns: [{ text: `${firm.name} · ${name}` }, { text: position, width: 'auto' }],
    columnGap: 24,
    style: 'footer',
    margin: [MARGIN, 20, MARGIN, 0],
  };
}

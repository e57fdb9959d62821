import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces.js';

import type { Figure, InvoiceDocument, Party } from './document-model.ts';
import { fitsOnPage } from './pdf-fit.ts';
import { BODY_STYLE, COLORS, STYLES } from './pdf-styles.ts';
import { linesTable, totalsTable } from './pdf-tables.ts';

const MARGIN = 50;

// Every column has a fixed width, since pdfmake widens any other to fit its longest word.
const BODY_WIDTH = 612 - 2 * MARGIN;
const GAP = 24;
const FACTS_WIDTH = 150;
const FIRM_WIDTH = BODY_WIDTH - GAP - FACTS_WIDTH;
const PARTY_WIDTH = (FIRM_WIDTH - GAP) / 2;
const CLOSING_GAP = 40;
const CLOSING_WIDTH = (BODY_WIDTH - CLOSING_GAP) / 2;

const LONGEST_LARGE_AMOUNT = '$999,999.99'.length;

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
      { width: FIRM_WIDTH, stack: [{ text: firm.name, style: 'firm' }, details(firm)] },
      { width: FACTS_WIDTH, stack: [{ text: 'Invoice', style: 'title' }, ...facts.map(fact)] },
    ],
    columnGap: GAP,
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
    columnGap: GAP,
    margin: [0, 28, 0, 6],
  };
}

function party(label: string, who: Party): Column {
  return {
    width: PARTY_WIDTH,
    stack: [{ text: label, style: 'label' }, { text: who.name, style: 'party' }, details(who)],
  };
}

function details(who: Party): Content {
  return { text: who.details.join('\n'), style: 'quiet' };
}

function highlight({ label, value }: Figure): Column {
  const stack = [
    { text: label, style: 'label' },
    { text: value, style: value.length > LONGEST_LARGE_AMOUNT ? 'longAmountDue' : 'amountDue' },
  ];
  return {
    width: FACTS_WIDTH,
    table: {
      widths: ['*'],
      body: [[{ stack, fillColor: COLORS.accentTint, margin: [12, 9, 12, 5] }]],
    },
    layout: 'noBorders',
  };
}

function closing({ notes, totals }: InvoiceDocument): Content {
  const totalsFit = totals.length <= MOST_TOTALS_KEPT_TOGETHER;
  const notesFit = fitsOnPage([notes.map(({ text }) => text).join('\n')]);
  const columns: Column[] = [
    { width: CLOSING_WIDTH, stack: notes.map(note) },
    { width: CLOSING_WIDTH, stack: [totalsTable(totals)], unbreakable: totalsFit },
  ];
  return {
    stack: [{ columns, columnGap: CLOSING_GAP, marginTop: 16 }],
    unbreakable: totalsFit && notesFit,
  };
}

/** Has no margin below, which at the foot of the last page would add a blank one. */
function note({ title, text }: InvoiceDocument['notes'][number], index: number): Content {
  return [
    { text: title, style: 'label', marginTop: index === 0 ? 5 : 13 },
    { text, marginTop: 3 },
  ];
}

function footer({ firm, name }: InvoiceDocument, position: string): Content {
  return {
    columns: [
      { text: `${firm.name} · ${name}`, width: FIRM_WIDTH },
      { text: position, width: FACTS_WIDTH, alignment: 'right' },
    ],
    columnGap: GAP,
    style: 'footer',
    margin: [MARGIN, 20, MARGIN, 0],
  };
}

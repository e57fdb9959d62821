import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces.js';

import type { Figure, InvoiceDocument, Note, Party } from '../document-model.ts';
import { bodyWidth, COLORS, FACTS_WIDTH, isLongAmount, MARGIN, PAPER_SIZES } from '../look.ts';
import type { Paper } from '../regions.ts';
import { BODY_STYLE, STYLES } from './styles.ts';
import { linesTable, totalsTable } from './tables.ts';
import { runsOf } from './text.ts';

const GAP = 24;
const CLOSING_GAP = 40;

/** Every column has a fixed width, since pdfmake widens any other to fit its longest word. */
export function layOutPdf(document: InvoiceDocument): TDocumentDefinitions {
  return {
    info: { title: document.name, author: document.firm.name, creator: 'Feenote' },
    pageSize: { ...PAPER_SIZES[document.paper] },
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

function firmWidth(paper: Paper): number {
  return bodyWidth(paper) - GAP - FACTS_WIDTH;
}

function letterhead({ title, firm, facts, paper }: InvoiceDocument): Content {
  return {
    columns: [
      {
        width: firmWidth(paper),
        stack: [{ text: runsOf(firm.name), style: 'firm' }, details(firm)],
      },
      { width: FACTS_WIDTH, stack: [{ text: title, style: 'title' }, ...facts.map(fact)] },
    ],
    columnGap: GAP,
  };
}

function fact({ label, value }: Figure): Content {
  return {
    columns: [
      { text: label, style: 'quiet', width: 40 },
      { text: runsOf(value), alignment: 'right' },
    ],
  };
}

function addressees({ client, matter, amountDue, paper }: InvoiceDocument): Content {
  const width = (firmWidth(paper) - GAP) / 2;
  return {
    columns: [party(client, width), party(matter, width), highlight(amountDue)],
    columnGap: GAP,
    margin: [0, 28, 0, 6],
  };
}

function party(who: InvoiceDocument['client'], width: number): Column {
  return {
    width,
    stack: [
      { text: who.label, style: 'label' },
      { text: runsOf(who.name), style: 'party' },
      details(who),
    ],
  };
}

function details(who: Party): Content {
  return { text: runsOf(who.details.join('\n')), style: 'quiet' };
}

function highlight({ label, value }: Figure): Column {
  const stack = [
    { text: label, style: 'label' },
    { text: value, style: isLongAmount(value) ? 'longAmountDue' : 'amountDue' },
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

function closing({ notes, totals, paper }: InvoiceDocument): Content {
  const width = (bodyWidth(paper) - CLOSING_GAP) / 2;
  const columns: Column[] = [
    { width, stack: notes.map(note) },
    { width, stack: [totalsTable(totals)], unbreakable: true },
  ];
  return {
    stack: [{ columns, columnGap: CLOSING_GAP, marginTop: 16 }],
    unbreakable: true,
  };
}

/** Has no margin below, which at the foot of the last page would add a blank one. */
function note({ title, text }: Note, index: number): Content {
  return [
    { text: title, style: 'label', marginTop: index === 0 ? 5 : 13 },
    { text: runsOf(text), marginTop: 3 },
  ];
}

function footer({ firm, name, paper }: InvoiceDocument, position: string): Content {
  return {
    columns: [
      { text: runsOf(`${firm.name} · ${name}`), width: firmWidth(paper) },
      { text: position, width: FACTS_WIDTH, alignment: 'right' },
    ],
    columnGap: GAP,
    style: 'footer',
    margin: [MARGIN, 20, MARGIN, 0],
  };
}

import { type Paragraph, type Table, TableCell, TableRow, TextRun } from 'docx';

import type { Figure, InvoiceDocument, Party } from '../document-model.ts';
import { bodyWidth, COLORS, FACTS_WIDTH, isLongAmount } from '../look.ts';
import { fixedTable, paragraph, spread, twips } from './parts.ts';

const GAP = twips(24);
const PADDING = twips(10);

export function letterhead({ title, firm, facts, paper }: InvoiceDocument): Table {
  const children = [
    new TableCell({
      margins: { right: GAP },
      children: [paragraph(firm.name, 'FirmName'), details(firm)],
    }),
    new TableCell({ children: [paragraph(title, 'Title'), ...facts.map(fact)] }),
  ];
  return fixedTable([bodyWidth(paper) - FACTS_WIDTH, FACTS_WIDTH], [new TableRow({ children })]);
}

export function addressees({ client, matter, amountDue, paper }: InvoiceDocument): Table {
  const width = (bodyWidth(paper) - FACTS_WIDTH) / 2;
  const children = [party(client), party(matter), highlight(amountDue)];
  return fixedTable([width, width, FACTS_WIDTH], [new TableRow({ children })]);
}

function fact({ label, value }: Figure): Paragraph {
  const valueRun = new TextRun({ text: value, color: COLORS.text });
  return spread(new TextRun(label), valueRun, FACTS_WIDTH, 'Detail');
}

function party(who: InvoiceDocument['client']): TableCell {
  return new TableCell({
    margins: { top: PADDING, right: GAP },
    children: [paragraph(who.label, 'Label'), paragraph(who.name, 'PartyName'), details(who)],
  });
}

function details(who: Party): Paragraph {
  return paragraph(who.details.join('\n'), 'Detail');
}

function highlight({ label, value }: Figure): TableCell {
  return new TableCell({
    shading: { type: 'clear', fill: COLORS.accentTint },
    margins: { top: PADDING, left: PADDING, right: PADDING },
    children: [
      paragraph(label, 'Label'),
      paragraph(value, isLongAmount(value) ? 'LongBalance' : 'Balance'),
    ],
  });
}

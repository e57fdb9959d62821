import { Document, Footer, Header, Packer, PageNumber, Paragraph, type Table, TextRun } from 'docx';
import { TextWatermark } from 'docx/watermarks';
import { mapValues } from 'es-toolkit';

import type { InvoiceDocument } from '../document-model.ts';
import { bodyWidth, MARGIN, PAPER_SIZES } from '../look.ts';
import { closing } from './closing.ts';
import { addressees, letterhead } from './opening.ts';
import { paragraph, spread, twips } from './parts.ts';
import { STYLES } from './styles.ts';
import { linesTable } from './tables.ts';

const MARGINS = {
  top: MARGIN,
  left: MARGIN,
  right: MARGIN,
  bottom: MARGIN + 10,
  header: 24,
  footer: 30,
};

export function renderWord(document: InvoiceDocument): Promise<Buffer> {
  const { name, firm, mark, paper } = document;
  const page = { size: mapValues(PAPER_SIZES[paper], twips), margin: mapValues(MARGINS, twips) };
  const section = {
    properties: { page },
    headers: mark ? { default: watermark(mark) } : undefined,
    footers: { default: footer(document) },
    children: body(document),
  };
  const properties = { title: name, creator: firm.name, lastModifiedBy: firm.name };
  return Packer.toBuffer(new Document({ ...properties, styles: STYLES, sections: [section] }));
}

function body(document: InvoiceDocument): (Paragraph | Table)[] {
  const { tables, paper } = document;
  const width = bodyWidth(paper);
  return [
    letterhead(document),
    gap(),
    addressees(document),
    ...tables.flatMap((table) => [paragraph(table.title, 'Heading1'), linesTable(table, width)]),
    gap(),
    closing(document),
    // Word needs a paragraph after the last table. This one is too small to start a page.
    new Paragraph({ spacing: { line: 20, lineRule: 'exact' } }),
  ];
}

/** Word joins two tables that have no paragraph between them. */
function gap(): Paragraph {
  return paragraph('', 'InvoiceText');
}

function watermark(text: string): Header {
  const mark = new TextWatermark({ text, font: 'Arial', bold: true, opacity: 0.25 });
  return new Header({ children: [new Paragraph({ children: [mark] })] });
}

function footer({ firm, name, paper }: InvoiceDocument): Footer {
  const position = new TextRun({
    children: ['Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES],
  });
  const line = spread(new TextRun(`${firm.name} · ${name}`), position, bodyWidth(paper), 'Footer');
  return new Footer({ children: [line] });
}

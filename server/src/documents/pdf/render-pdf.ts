import pdfmake from 'pdfmake';
import type { TFontDictionary } from 'pdfmake/interfaces.js';

import type { InvoiceDocument } from '../document-model.ts';
import { FONTS } from './fonts.ts';
import { layOutPdf } from './layout.ts';
import { unprintableNotes } from './unprintable.ts';

// PDFKit takes fonts that are already open, though its published types list only files.
pdfmake.setFonts(FONTS as unknown as TFontDictionary);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

export function renderPdf(document: InvoiceDocument): Promise<Buffer> {
  const notes = [...document.notes, ...unprintableNotes(document)];
  return pdfmake.createPdf(layOutPdf({ ...document, notes })).getBuffer();
}

import type { Preview } from '@feenote/domain/api/documents';

import { buildDocument } from './build-document.ts';
import type { DocumentSource, InvoiceDocument } from './document-model.ts';
import { renderPdf } from './pdf/render-pdf.ts';
import { unprintableWarning } from './pdf/unprintable.ts';
import { renderHtml } from './preview/render-html.tsx';
import { renderWord } from './word/render-word.ts';

export interface Drawings {
  pdf: Uint8Array;
  docx: Uint8Array;
  preview: Preview;
}

export interface Order extends DocumentSource {
  kind: keyof Drawings;
}

const RENDERERS = { pdf: renderPdf, docx: renderWord, preview: renderPreview };

/** The entry point of the threads that `draw` starts. */
export default function fillOrder({ kind, ...source }: Order): Promise<Uint8Array> | Preview {
  return RENDERERS[kind](buildDocument(source));
}

function renderPreview(document: InvoiceDocument): Preview {
  return { html: renderHtml(document), warning: unprintableWarning(document) };
}

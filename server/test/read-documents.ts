import { accepted } from '@feenote/dev/testing/people';
import { mapValues, unescape } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

import { exportAs } from './read-pdf.ts';

/** The XML of each part of the Word file. */
export async function readWord(admin, invoice) {
  const zip = unzipSync(await accepted(exportAs('docx', admin, invoice)));
  const parts = { body: 'document', styles: 'styles', header: 'header1', footer: 'footer1' };
  return mapValues(parts, (name) => strFromU8(zip[`word/${name}.xml`] ?? new Uint8Array()));
}

export function readPreview(admin, invoice) {
  return accepted(admin.get(`/invoices/${invoice.id}/preview`));
}

/** What a reader sees of HTML or of Word's XML. */
export function textOf(markup) {
  const text = markup.replace(/<head>.*<\/head>|<[^>]*>/gs, ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

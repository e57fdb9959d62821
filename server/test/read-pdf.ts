import { accepted } from '@feenote/dev/testing/people';
import { getDocumentProxy } from 'unpdf';

export function exportAs(format, admin, invoice) {
  return admin.post(`/invoices/${invoice.id}/export?format=${format}`, undefined, {
    responseType: 'arraybuffer',
  });
}

/** Each page's text, and the box of every piece of it, in points from the bottom left. */
export async function readPages(admin, invoice) {
  return pagesOf(await accepted(exportAs('pdf', admin, invoice)));
}

export async function pagesOf(data) {
  const pdf = await getDocumentProxy(new Uint8Array(data));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) =>
      readPage(await pdf.getPage(index + 1)),
    ),
  );
}

export async function readText(admin, invoice) {
  return (await readPages(admin, invoice)).map((page) => page.text).join(' ');
}

async function readPage(page) {
  const { items } = await page.getTextContent();
  const text = items.map((item) => (item.hasEOL ? `${item.str} ` : item.str)).join('');
  const [, , width] = page.view;
  return { text, width, boxes: items.filter((item) => item.str.trim()).map(boxOf) };
}

function boxOf({ str, transform, width, height }) {
  const [left, bottom] = transform.slice(4);
  return { text: str, left, bottom, right: left + width, top: bottom + height };
}

import { createRequire } from 'node:module';

import pdfmake from 'pdfmake';

import type { InvoiceDocument } from './document-model.ts';
import { layOutPdf } from './pdf-layout.ts';

const require = createRequire(import.meta.url);
const inter = {
  normal: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

pdfmake.setFonts({ Inter: inter });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => Object.values(inter).includes(file));

export function renderPdf(document: InvoiceDocument): Promise<Buffer> {
  return pdfmake.createPdf(layOutPdf(document)).getBuffer();
}

import { PAGE_MARGIN_PT } from '../../src/features/print/paper';
import { buildDocumentHtml } from '../../src/features/print/printDocument';
import type { PdfRenderer } from '../../src/services/pdfRenderer';

const DATA_URL_LOADERS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  query: '?inline',
  import: 'default',
});

async function readFontBase64(fileName: string): Promise<string> {
  const loadDataUrl = DATA_URL_LOADERS[`../../src/assets/fonts/${fileName}`];
  if (!loadDataUrl) {
    throw new Error(`fileName (${fileName}) is not in src/assets/fonts`);
  }
  return (await loadDataUrl()).replace(/^data:.*?,/, '');
}

/** A page cannot create a PDF, so the result is the HTML file that a phone converts. Open it to print it. */
export const browserPdfRenderer: PdfRenderer = {
  renderPdf: async document => ({
    name: `${document.baseName}.html`,
    mimeType: 'text/html',
    text: await buildDocumentHtml(document, { readFontBase64, cssMarginPt: PAGE_MARGIN_PT }),
  }),
};

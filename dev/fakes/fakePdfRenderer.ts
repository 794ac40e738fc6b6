import type { PrintDocument } from '../../src/features/print/printDocument';
import type { GeneratedFile } from '../../src/services/fileExchange';

/** Records each document, and resolves to a file with no content. */
export function createFakePdfRenderer() {
  const documents: PrintDocument[] = [];
  const state = { isFailing: false };
  return {
    state,
    documents,
    async renderPdf(document: PrintDocument): Promise<GeneratedFile> {
      if (state.isFailing) {
        throw new Error('Simulated PDF conversion failure');
      }
      documents.push(document);
      return { name: `${document.baseName}.pdf` as const, mimeType: 'application/pdf', base64: '' };
    },
  };
}

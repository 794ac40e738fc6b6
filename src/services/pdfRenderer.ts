import type { PrintDocument } from '../features/print/printDocument';
import type { GeneratedFile } from './fileExchange';

/** Keeps no copy of a file. Pass the result to `FileExchange` to save or share it. */
export type PdfRenderer = { renderPdf(document: PrintDocument): Promise<GeneratedFile> };

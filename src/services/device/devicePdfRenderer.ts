import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import { getPageSize, PAGE_MARGIN_PT } from '../../features/print/paper';
import { buildDocumentHtml } from '../../features/print/printDocument';
import type { PdfRenderer } from '../pdfRenderer';

/** Reads the font that the native project packages for the screens, so the JavaScript bundle holds no copy. */
async function readFontBase64(fileName: string): Promise<string> {
  if (Platform.OS === 'ios') {
    return FileSystem.readFile(`${Dirs.MainBundleDir}/${fileName}`, 'base64');
  }
  // An Android asset has no file path.
  const path = `${Dirs.CacheDir}/${fileName}`;
  await FileSystem.cpAsset(`fonts/${fileName}`, path);
  return FileSystem.readFile(path, 'base64');
}

export const devicePdfRenderer: PdfRenderer = {
  async renderPdf(document) {
    const { widthPt, heightPt } = getPageSize(document);
    // Android takes its margin from CSS. Only iOS reads `padding`, `bgColor` and `shouldPrintBackgrounds`.
    const cssMarginPt = Platform.OS === 'ios' ? 0 : PAGE_MARGIN_PT;
    const { filePath, base64 } = await generatePDF({
      html: await buildDocumentHtml(document, { readFontBase64, cssMarginPt }),
      // A failure on Android leaves the file in the cache directory, where `eraseCachedFiles` finds this name.
      fileName: document.baseName,
      base64: true,
      width: widthPt,
      height: heightPt,
      padding: PAGE_MARGIN_PT,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    await FileSystem.unlink(filePath);
    if (!base64) {
      throw new Error(`the PDF of document (${document.baseName}) is empty`);
    }
    return { name: `${document.baseName}.pdf` as const, mimeType: 'application/pdf', base64 };
  },
};

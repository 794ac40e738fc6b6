import type { Language } from '../../types/language';
import { html, type Html } from './html';
import { getContentSize, getPageSize, type PageFormat } from './paper';

export type PrintDocument = PageFormat & {
  /** The file name without its extension. */
  baseName: `divo-${string}`;
  title: string;
  language: Language;
  /** Not escaped, so it must hold no user text. The font families are `--text-font` and `--heading-font`. */
  css: string;
  body: Html;
};

/** `name` is that of a file in src/assets/fonts. */
const FONT_FACES = [
  { name: 'PlusJakartaSans-Medium', family: 'Text', weight: 400 },
  { name: 'PlusJakartaSans-Bold', family: 'Text', weight: 700 },
  { name: 'Manrope-ExtraBold', family: 'Heading', weight: 700 },
  { name: 'NotoSansGujarati-Medium', family: 'Gujarati', weight: 400 },
  { name: 'NotoSansGujarati-Bold', family: 'Gujarati', weight: 700 },
];

type RenderOptions = {
  readFontBase64(fileName: string): Promise<string>;
  /** `PAGE_MARGIN_PT`, or 0 for a renderer that adds that margin itself. */
  cssMarginPt: number;
};

/** Builds a standalone HTML file, which can run no script and load nothing. */
export async function buildDocumentHtml(
  document: PrintDocument,
  { readFontBase64, cssMarginPt }: RenderOptions,
): Promise<string> {
  const fontRules = await Promise.all(
    FONT_FACES.map(async ({ name, family, weight }) => {
      const url = `data:font/ttf;base64,${await readFontBase64(`${name}.ttf`)}`;
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(${url}); }`;
    }),
  );
  const { widthPt, heightPt } = getPageSize(document);
  // WebKit prints a CSS point 7% too large, unless a body of fixed width makes it shrink the page to fit.
  const styleSheet = `
    ${fontRules.join('\n')}
    @page { size: ${widthPt}pt ${heightPt}pt; margin: ${cssMarginPt}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      --text-font: Text, Gujarati, sans-serif;
      --heading-font: Heading, Gujarati, sans-serif;
      width: ${getContentSize(document).widthPt}pt;
      font-family: var(--text-font);
      overflow-wrap: break-word;
      text-rendering: geometricPrecision;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    ${document.css}`;
  // The fonts precede all user text, because Android's converter logs the first 4 kB of its input.
  return html`<!doctype html>
    <html lang="${document.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        ${{ markup: `<style>${styleSheet}</style>` }}
        <title>${document.title}</title>
      </head>
      <body>
        ${document.body}
      </body>
    </html>`.markup;
}

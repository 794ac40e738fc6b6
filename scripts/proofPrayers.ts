// Writes every text as one page for a priest to read, and as JSON for comparison with an edition.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { PRAYER_TEXTS } from '../src/data/prayers';
import { RECITED_GAH_NAMES, RECITED_MAH_NAMES, RECITED_ROJ_NAMES } from '../src/data/prayers/slotNames';
import { describePrayer, getPrayer } from '../src/features/prayers/prayerCatalog';
import { convertScript } from '../src/features/prayers/prayerScript';
import { html } from '../src/features/print/html';
import { ENGLISH_TRANSLATOR as t } from '../src/i18n/englishTranslator';
import type { PrayerScript, Verse } from '../src/types/prayer';
import { listProofBlocks, type ProofBlock } from './prayers/proofBlocks';

const OUTPUT_DIRECTORY = 'build/proof';

/** Embedded, so that the page prints on a computer that has no Gujarati font. */
const GUJARATI_FONT_URL = `data:font/ttf;base64,${readFileSync('src/assets/fonts/NotoSansGujarati-Medium.ttf', 'base64')}`;

const texts = PRAYER_TEXTS.map(({ id, loadPassages }) => ({
  id,
  ...describePrayer(getPrayer(id), t),
  blocks: listProofBlocks(loadPassages()),
}));

function formatLine(line: Verse['lines'][number], script: PrayerScript): string {
  return typeof line === 'string'
    ? convertScript(line, script)
    : `${convertScript(line.prefix, script)}[${line.slot}]${line.suffix}`;
}

function formatBlock(block: ProofBlock): string {
  if (block.kind === 'verse') {
    return block.lines.map(line => formatLine(line, 'roman')).join('\n');
  }
  return block.kind === 'note' ? `[${block.text}]` : block.text;
}

function renderLines(lines: Verse['lines']) {
  const rows = lines.map(
    line =>
      html`<tr>
        <td>${formatLine(line, 'roman')}</td>
        <td lang="gu">${formatLine(line, 'gujarati')}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

function renderBlock(block: ProofBlock) {
  return block.kind === 'verse'
    ? renderLines(block.lines)
    : html`<p class="${block.kind}">${formatBlock(block)}</p>`;
}

function renderText({ id, title, recitationNote, meaning, blocks }: (typeof texts)[number]) {
  return html`<h2 id="${id}">${title}</h2>
    <p class="note">${recitationNote}</p>
    ${blocks.map(renderBlock)}
    <p class="note">Meaning: ${meaning}</p>`;
}

const page = html`<!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <title>Divo prayer book: proof</title>
    <style>
      @font-face {
        font-family: 'Noto Sans Gujarati';
        src: url('${GUJARATI_FONT_URL}');
      }
      body {
        max-width: 52em;
        margin: 2em auto;
        font:
          14pt/1.6 Georgia,
          'Noto Sans Gujarati',
          serif;
      }
      h2 {
        margin-top: 2em;
        border-bottom: 1px solid;
        break-after: avoid;
      }
      ol {
        columns: 2;
        column-gap: 3em;
      }
      table {
        width: 100%;
        margin: 1em 0;
        table-layout: fixed;
        break-inside: avoid;
      }
      .note {
        font-style: italic;
      }
      .count {
        font-weight: bold;
      }
    </style>
    <h1>Divo prayer book: proof</h1>
    <p>${t('about.prayers.verification')}</p>
    <p>${t('about.prayers.gujarati')}</p>
    <ol>
      ${texts.map(({ id, title }) => html`<li><a href="#${id}">${title}</a></li>`)}
    </ol>
    ${texts.map(renderText)}
    <h2>The names for [roj], [mah] and [gah]</h2>
    ${[RECITED_ROJ_NAMES, RECITED_MAH_NAMES, [...new Set(Object.values(RECITED_GAH_NAMES))]].map(renderLines)}
  </html>`;

const bodies = texts.map(({ id, blocks }) => ({ id, body: blocks.map(formatBlock).join('\n\n') }));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/prayers.html`, page.markup);
writeFileSync(`${OUTPUT_DIRECTORY}/prayers.json`, JSON.stringify(bodies, null, 2));
console.log(`Wrote ${texts.length} texts to ${OUTPUT_DIRECTORY}/prayers.html and prayers.json`);

import { LAMP_SVG } from '../../assets/lampArtwork';
import { html, type Html } from '../print/html';

export const SYMBOL_IDS = ['agiaryDay', 'anRoja', 'amas', 'poonam'] as const;
export type SymbolId = (typeof SYMBOL_IDS)[number];

/** A flame, a leaf, a disc and a ring. They differ in shape, so they need no colour. */
const SYMBOL_PATHS: Record<SymbolId, string> = {
  agiaryDay:
    'M6.4.8C6.2 3.4 9.5 5 9.5 7.8a3.5 3.5 0 0 1-7 0c0-1.2.5-2 1.2-2.8.3.8.6 1.1 1 1.3C4.4 4 4.8 2.2 6.4.8z',
  anRoja: 'M2.7 9.3C1 4.5 5 1.3 10.8 1.2 10.7 7 7.5 11 2.7 9.3zM1 11l6.5-6.5',
  amas: 'M1.5 6a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0z',
  poonam: 'M1.5 6a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0z',
};

const TORAN_SWAG_COUNT = 14;
const TORAN_SWAG_WIDTH = 40;

/** One swag of marigolds, and the mango leaf that hangs from it. */
const TORAN_SWAG = html`<path class="mango-leaf" d="M20 6c5 5 4 11 0 17-4-6-5-12 0-17z" />
  <g class="marigold">
    <circle cx="3.3" cy="3.5" r="3" /><circle cx="16.7" cy="7.5" r="3" /><circle
      cx="23.3"
      cy="7.5"
      r="3"
    /><circle cx="36.7" cy="3.5" r="3" />
  </g>
  <g class="rose"><circle cx="10" cy="6.2" r="2.8" /><circle cx="30" cy="6.2" r="2.8" /></g>`;

export const TORAN = html`<svg class="toran" viewBox="0 0 ${TORAN_SWAG_COUNT * TORAN_SWAG_WIDTH} 24">
  ${Array.from(
    { length: TORAN_SWAG_COUNT },
    (_, index) => html`<g transform="translate(${index * TORAN_SWAG_WIDTH})">${TORAN_SWAG}</g>`,
  )}
</svg>`;

export const LAMP = html`<div class="lamp">${{ markup: LAMP_SVG }}</div>`;

export function renderSymbol(symbolId: SymbolId): Html {
  return html`<svg class="symbol ${symbolId}" viewBox="0 0 12 12">
    <path d="${SYMBOL_PATHS[symbolId]}" />
  </svg>`;
}

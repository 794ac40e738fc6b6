import { TORAN } from '../../assets/artwork/toran';
import { LAMP_SVG } from '../../assets/lampArtwork';
import { DRAWING_COLORS } from '../../theme/drawingColors';
import { html, type Html } from '../print/html';

export const SYMBOL_IDS = ['agiaryDay', 'anRoja', 'amas', 'poonam'] as const;
type SymbolId = (typeof SYMBOL_IDS)[number];

const MOON_PATH = 'M1.5 6a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0z';

/** A fire urn, a leaf, a disc and a ring. They differ in shape, so they need no colour. */
const SYMBOL_PATHS: Record<SymbolId, string> = {
  agiaryDay:
    'M4.2 5.2C3 4.2 3.4 3 4 2.2c.1.6.4.9.7 1C4.6 1.8 5.3.7 6.4 0c0 1.8 3.4 3 1.4 5.2z' +
    'M1.2 5.8h9.6v1H9c0 1.7-.8 2.7-2.2 3v.9L9 11.2v.8H3v-.8l2.2-.5v-.9C3.8 9.5 3 8.5 3 6.8H1.2z',
  anRoja: 'M2.7 9.3C1 4.5 5 1.3 10.8 1.2 10.7 7 7.5 11 2.7 9.3zM1 11l6.5-6.5',
  amas: MOON_PATH,
  poonam: MOON_PATH,
};

/** Belongs once in a document, for every `TORAN_BORDER` to refer to. Its cream flowers get an outline on paper. */
export const TORAN_DEFINITION = html`<svg class="definitions">
  <defs>
    <g id="toran">
      ${TORAN.layers.map(
        ({ path, fill, stroke = fill === 'cream' ? 'silverShade' : undefined, strokeWidth = 0.6 }) =>
          html`<path
            d="${path}"
            fill="${fill ? DRAWING_COLORS[fill] : 'none'}"
            stroke="${stroke ? DRAWING_COLORS[stroke] : 'none'}"
            stroke-width="${strokeWidth}"
          />`,
      )}
    </g>
  </defs>
</svg>`;

export const TORAN_BORDER = html`<svg class="toran" viewBox="0 -4 ${2 * TORAN.width} ${TORAN.height + 2}">
  <use href="#toran" />
  <use href="#toran" x="${TORAN.width}" />
</svg>`;

export const LAMP = html`<div class="lamp">${{ markup: LAMP_SVG }}</div>`;

export function renderSymbol(symbolId: SymbolId): Html {
  return html`<svg class="symbol ${symbolId}" viewBox="0 0 12 12">
    <path d="${SYMBOL_PATHS[symbolId]}" />
  </svg>`;
}

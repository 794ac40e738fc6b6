import { COLORS_BY_SCHEME } from '../../theme/colors';
import type { Paper } from '../print/paper';
import { getPageHeightPt, LAYOUT } from './pageLayout';

export function buildPageStyles(paper: Paper): string {
  const colors = COLORS_BY_SCHEME.light;
  const rule = `${LAYOUT.ruleWidthPt}pt solid ${colors.textSecondary}`;
  return `
    .page {
      display: flex; flex-direction: column; height: ${getPageHeightPt(paper)}pt; overflow: hidden;
      color: ${colors.text}; word-spacing: 0.08em; page-break-inside: avoid;
    }
    .page + section { page-break-before: always; }

    header { flex: none; height: ${LAYOUT.headerHeightPt}pt; }
    .definitions { display: block; height: 0; }
    .toran { display: block; width: 100%; height: 46pt; }
    .titles { display: flex; align-items: center; gap: 10pt; height: 48pt; }
    .lamp { flex: none; width: 40pt; height: 40pt; padding: 4pt; border-radius: 50%; background: ${colors.brandFill}; }
    h1 { font: 700 32pt/1.4 var(--heading-font); color: ${colors.brand}; white-space: nowrap; }
    .mah-span { flex: 1; text-align: right; font-size: 9pt; line-height: 1.3; color: ${colors.textSecondary}; }
    .mah-span b { display: block; font-size: 13pt; color: ${colors.accent}; }

    .weekdays, .week { display: grid; grid-template-columns: repeat(7, minmax(0, 1fr)); }
    .weekdays {
      flex: none; height: ${LAYOUT.weekdayHeightPt}pt; align-items: center; border-radius: 6pt 6pt 0 0;
      background: ${colors.brandFill}; color: ${colors.surfaceRaised}; font-size: 9pt; text-align: center;
    }
    .week { flex: 1 1 0; border-left: ${rule}; border-bottom: ${rule}; }
    .week > div { padding: ${LAYOUT.cellPaddingPt}pt; border-right: ${rule}; }
    .joyful { background: ${colors.accentSurface}; }
    .solemn { background: ${colors.surface}; }
    .date { display: flex; align-items: center; gap: 2pt; height: ${LAYOUT.dateHeightPt}pt; }
    .date b { flex: 1; font: 700 27pt/1 var(--heading-font); }
    .date.red { color: ${colors.negative}; }
    .roj {
      height: ${LAYOUT.rojHeightPt}pt; font: 700 9.5pt/${LAYOUT.rojHeightPt}pt var(--heading-font);
      white-space: nowrap;
    }

    .entry, .footnotes { margin-top: ${LAYOUT.entryGapPt}pt; line-height: ${LAYOUT.entryLineHeight}; }
    .entry b { display: block; }
    .entry.mah {
      margin-inline: -${LAYOUT.cellPaddingPt}pt; padding-left: ${LAYOUT.cellPaddingPt}pt;
      background: ${colors.brandFill}; color: ${colors.surfaceRaised};
    }
    .entry.festival { color: ${colors.brand}; }
    .entry.event, .footnotes { color: ${colors.personalEvent}; }
    .footnotes b, .endnotes b { background: ${colors.surfacePressed}; color: ${colors.text}; }
    .endnotes { margin-bottom: 16pt; font-size: 10pt; line-height: 1.4; word-spacing: 0.08em; color: ${colors.text}; }
    .endnotes h2 { font: 700 18pt/1.4 var(--heading-font); color: ${colors.brand}; page-break-after: avoid; }
    .endnotes p { margin-top: 6pt; }

    .symbol { flex: none; width: 11pt; height: 11pt; fill: currentColor; stroke: currentColor; stroke-linejoin: round; }
    .agiaryDay { color: ${colors.negative}; stroke: none; }
    .anRoja { color: ${colors.positive}; fill: none; }
    .amas, .poonam { color: ${colors.text}; }
    .poonam { fill: ${colors.surfaceRaised}; }

    footer { flex: none; height: ${LAYOUT.footerHeightPt}pt; font-size: 8.5pt; line-height: 11.5pt; }
    .legend { display: flex; align-items: center; justify-content: center; gap: 16pt; height: 22pt; white-space: nowrap; }
    .legend span { display: flex; align-items: center; gap: 4pt; }
    table { width: 100%; border-spacing: 0; white-space: nowrap; }
    caption { caption-side: bottom; font-size: 7.5pt; color: ${colors.textSecondary}; }
    th, td { padding: 0 4pt; }
    th { text-align: left; }
    td { text-align: right; }
    thead { background: ${colors.surfacePressed}; color: ${colors.brand}; font-weight: 700; }
    tbody tr:nth-child(even) { background: ${colors.background}; }`;
}

// The Naamgrahan for the Agiary, as a message and as a page to print.
import type { Translator } from '../../i18n/translator';
import { NAME_GROUPS, type NaamgrahanEntry, type NameGroup } from '../../types/naamgrahan';
import type { Settings } from '../../types/settings';
import { html } from '../print/html';
import { getDefaultPaper } from '../print/paper';
import type { PrintDocument } from '../print/printDocument';
import { formatRecitedName, listGroupEntries } from './naamgrahanText';

/** What precedes the names: a request for prayers, or only a title. */
export type Preamble = { title: string; lines: string[] };
type NameSection = { group: NameGroup; heading: string; names: string[] };
export type NaamgrahanDocument = Preamble & { sections: NameSection[] };

/** Large type, because a priest reads the names aloud from arm's length. */
const PRINT_CSS = `
  body { padding: 20pt 28pt; font-size: 13pt; line-height: 1.5; }
  h1, h2 { font-family: var(--heading-font); break-after: avoid; }
  h1 { font-size: 24pt; margin-bottom: 8pt; }
  h2 { font-size: 15pt; margin: 20pt 0 6pt; border-bottom: 0.75pt solid; }
  ol { padding-left: 40pt; font-size: 17pt; }
  li { padding: 2pt 0; break-inside: avoid; }`;

export function buildNaamgrahanDocument(
  preamble: Preamble,
  entries: NaamgrahanEntry[],
  t: Translator,
): NaamgrahanDocument {
  const sections = NAME_GROUPS.map(group => ({
    group,
    heading: t(`naamgrahan.headings.${group}`),
    names: listGroupEntries(entries, group).map(entry => formatRecitedName(entry, t)),
  }));
  return { ...preamble, sections: sections.filter(({ names }) => names.length > 0) };
}

export function formatNumberedNames(names: string[], t: Translator): string {
  return names.map((name, index) => t('naamgrahan.numberedName', { number: index + 1, name })).join('\n');
}

export function formatAsMessage({ title, lines, sections }: NaamgrahanDocument, t: Translator): string {
  const sectionLines = sections.map(({ heading, names }) => [heading, formatNumberedNames(names, t)]);
  return [[title, ...lines], ...sectionLines].map(paragraph => paragraph.join('\n')).join('\n\n');
}

export function convertToPrintDocument(
  { title, lines, sections }: NaamgrahanDocument,
  { city, language }: Pick<Settings, 'city' | 'language'>,
): PrintDocument {
  const renderSection = ({ heading, names }: NameSection) =>
    html`<h2>${heading}</h2>
      <ol>
        ${names.map(name => html`<li>${name}</li>`)}
      </ol>`;
  return {
    baseName: 'divo-naamgrahan',
    title,
    language,
    paper: getDefaultPaper(city),
    orientation: 'portrait',
    css: PRINT_CSS,
    body: html`<h1>${title}</h1>
      ${lines.map(line => html`<p>${line}</p>`)}${sections.map(renderSection)}`,
  };
}

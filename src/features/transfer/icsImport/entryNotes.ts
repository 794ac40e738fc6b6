import { decode as decodeEntities } from 'html-entities';
import { getText, type JcalComponent } from '../jcal';

/** Only a line break or a closing tag marks HTML, so that "<name@example.com>" in plain text is kept. */
const HTML_PATTERN = /<br\s*\/?>|<\/[a-z][\w-]*>/i;

/** Google Calendar writes a description as HTML. */
function convertToPlainText(html: string): string {
  const text = html
    .replace(/<a\s[^<>]*?href="(http[^"<>]*)"[^<>]*>([^<]*)/gi, (_, url, label) =>
      label.startsWith('http') ? label : `${label} (${url})`,
    )
    .replace(/<br\s*\/?>|<\/(p|div|li|tr|h\d)>/gi, '\n')
    .replace(/<[^<>]*>/g, '');
  return decodeEntities(text).replaceAll('\u00A0', ' ').trim();
}

/** Divo has no location field, so the location becomes the first line of the notes. */
export function readNotes(entry: JcalComponent): string {
  const description = getText(entry, 'description');
  const plainDescription = HTML_PATTERN.test(description) ? convertToPlainText(description) : description;
  return [getText(entry, 'location'), plainDescription].filter(Boolean).join('\n');
}

import type { Translator } from '../../../i18n/translator';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../events/eventLimits';
import { getText, removeControlCharacters, type JcalComponent } from '../jcal';
import type { Adjustment, Converted } from './importTypes';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Limits `text` to `maxLength` code points, the last of which is then an ellipsis. */
function truncateText(text: string, maxLength: number): string {
  // A code point is at most two code units, so the rest of a very long text need not be split.
  const characters = Array.from(text.slice(0, 2 * maxLength + 1));
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** Fits `summary` to one line of a title's length. An empty `summary` stays empty. */
export function formatTitle(summary: string): string {
  return truncateText(summary.replace(/\s/g, ' '), MAX_TITLE_LENGTH);
}

/** Divo has no location field, so the location becomes the first line of the notes. */
export function convertText(
  entry: JcalComponent,
  t: Translator,
): Converted<{ title: string; notes: string }> {
  const readText = (name: string) => removeControlCharacters(getText(entry, name));
  const summary = readText('summary');
  const fullNotes = [readText('location'), readText('description')].filter(Boolean).join('\n');
  const title = formatTitle(summary) || t('transfer.untitledEvent');
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);

  const adjustments: Adjustment[] = [];
  if (summary === '') {
    adjustments.push('missingTitle');
  }
  if (title.length < summary.length) {
    adjustments.push('truncatedTitle');
  }
  if (notes !== fullNotes) {
    adjustments.push('truncatedNotes');
  }
  if ((title + notes).includes(REPLACEMENT_CHARACTER)) {
    adjustments.push('undecodedText');
  }
  return { title, notes, adjustments };
}

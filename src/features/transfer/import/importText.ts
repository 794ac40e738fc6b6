import type { Translator } from '../../../i18n/translator';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../events/eventLimits';
import { removeControlCharacters } from '../../text';
import { inferEventType } from './eventType';
import type { Adjustment, Converted } from './importTypes';

type EventText = { title: string; notes: string };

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

/** Fits the text of a file's entry to the limits of an event. */
export function fitText(text: EventText, t: Translator): Converted<EventText> {
  const summary = removeControlCharacters(text.title).trim();
  const fullNotes = removeControlCharacters(text.notes);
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

/** Returns "Rustom (Graduation)" when no type of event stands for `occasion`, and otherwise `name`. */
export function appendOccasion(name: string, occasion: string): string {
  const isImplied =
    /^(|event|other|custom|(બીજો )?પ્રસંગ)$/i.test(occasion) || inferEventType(occasion) !== undefined;
  return isImplied ? name : `${name} (${occasion})`;
}

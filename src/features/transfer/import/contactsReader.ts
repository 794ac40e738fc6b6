// Reads the dates in a vCard file from Android, iPhone or Google Contacts.
import ICAL from 'ical.js';
import { FileRefusalError } from '../fileRefusal';
import { getText, type JcalComponent, type JcalProperty } from '../jcal';
import type { Job } from '../job';
import { createLineSelector, splitComponents } from './contentLines';
import { isAmbiguous, parseDateText, selectReading } from './dateText';
import { deriveImportId } from './importId';
import { assertRowCount } from './importLimits';
import { IMPORT_PHASES } from './importProgress';
import { appendOccasion, formatTitle } from './importText';
import type { FileEntry } from './importTypes';

type ContactDate = { label: string; dateText: string };

/** Address books put their own prefix before the name, as in X-EVOLUTION-ANNIVERSARY. */
const DATE_NAME_SOURCE = '(?:x-[\\w-]*)?(?:bday|anniversary|deathdate)';
const DATE_NAME_PATTERN = new RegExp(`^${DATE_NAME_SOURCE}$`);
/** Any property can be in a group, as in item1.BDAY. Only an X-ABDATE and its label need theirs. */
const UNUSED_GROUP_PATTERN = /^[\w-]+\.(?!x-ab)/i;
const ANDROID_EVENT_KIND = 'vnd.android.cursor.item/contact_event';
/** The types of Android's ContactsContract.CommonDataKinds.Event that have no label of their own. */
const ANDROID_LABELS: Record<string, string> = { 1: 'anniversary', 3: 'birthday' };

const selectLines = createLineSelector(
  [DATE_NAME_SOURCE, 'fn', 'n', 'org', 'x-android-custom', 'x-abdate', 'x-ablabel'].map(
    name => `(?:[\\w-]+\\.)?${name}`,
  ),
);

/** ical.js reads a typed date by character position, which corrupts one with hyphens, so VALUE is removed. */
function parseCard(cardText: string): JcalComponent | null {
  const lines = selectLines(cardText).map(line =>
    line.replace(UNUSED_GROUP_PATTERN, '').replace(/;value=[^;:]*/i, ''),
  );
  try {
    return ['vcard', lines.map(line => ICAL.parse.property(line) as JcalProperty), []];
  } catch {
    return null;
  }
}

function unescapeText(value: string): string {
  return value.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1');
}

function readName(card: JcalComponent): string {
  const [familyName, givenName, middleName] = getText(card, 'n').split(';');
  const joinedName = [givenName, middleName, familyName].filter(Boolean).join(' ');
  return unescapeText(getText(card, 'fn') || joinedName || getText(card, 'org').replace(/;$/, ''));
}

function readDate([name, parameters, , value]: JcalProperty, card: JcalComponent): ContactDate | null {
  const text = String(value).trim();
  const dateText = parameters['x-apple-omit-year'] ? text.replace(/^\d{4}-?/, '--') : text;
  if (name.endsWith('x-abdate')) {
    // Apple's own labels have the form _$!<Anniversary>!$_.
    const label = getText(card, name.replace('x-abdate', 'x-ablabel')).replace(/^_\$!<|>!\$_$/g, '');
    return { label: unescapeText(label), dateText };
  }
  if (text.startsWith(ANDROID_EVENT_KIND)) {
    const [, androidDateText = '', type = '', label = ''] = text.split(';');
    return { label: ANDROID_LABELS[type] ?? label, dateText: androidDateText };
  }
  return DATE_NAME_PATTERN.test(name) && dateText !== ''
    ? { label: name.replaceAll('_', '-'), dateText }
    : null;
}

function buildEntry(name: string, { label, dateText }: ContactDate): FileEntry {
  const readings = parseDateText(dateText);
  const fileDate = selectReading(readings);
  if (fileDate === null || isAmbiguous(readings)) {
    return { title: formatTitle(name), date: null, reason: 'invalidDate', cellText: formatTitle(dateText) };
  }
  return {
    id: deriveImportId(['contact', name, label, fileDate.date]),
    title: appendOccasion(name, label),
    notes: '',
    typeHints: [label],
    fileDate,
    statedFields: {},
    adjustments: [],
  };
}

function readCard(cardText: string): FileEntry[] {
  const card = parseCard(cardText);
  if (card === null) {
    return [
      { title: formatTitle(/\nFN[^:]*:(.*)/i.exec(cardText)?.[1] ?? ''), date: null, reason: 'unreadable' },
    ];
  }
  const [, properties] = card;
  const name = readName(card);
  return properties.flatMap(property => readDate(property, card) ?? []).map(date => buildEntry(name, date));
}

/** A contact with no date gives no entry. Throws FileRefusalError. */
export function* readContacts(text: string): Job<FileEntry[]> {
  const entries: FileEntry[] = [];
  for (const { componentText, endIndex } of splitComponents(text, ['VCARD'], 'damagedContacts')) {
    readCard(componentText).forEach(entry => entries.push(entry));
    assertRowCount(entries.length);
    yield (IMPORT_PHASES.read.endProgress * endIndex) / text.length;
  }
  if (entries.length === 0) {
    throw new FileRefusalError('noContactDates');
  }
  return entries;
}

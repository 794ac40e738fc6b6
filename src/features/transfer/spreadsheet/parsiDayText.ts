// Reads a Roj and Mah, or a Gatha, in any usual spelling or as numbers.
import { GATHA_NAMES, MAH_NAMES, ROJ_NAMES, type DayName } from '../../../data/names';
import type { ParsiDay } from '../../../types/calendar';
import { splitTerms } from '../../search/searchTerms';
import { foldSpelling } from '../../search/spelling';
import { convertToAsciiDigits } from '../../text';

const ROJ_WORD_PATTERN = /^(ro[jz]e?|રોજ)$/;
const MAH_WORD_PATTERN = /^(maa?h|mahin[ao]|માહ|મહિનો)$/;
const GATHA_WORD_PATTERN = /^(gathas?|ગાથા)$/;
/** Without punctuation, this label follows its name, as in "Adar mahino". */
const TRAILING_LABEL_PATTERN = /^(mahin[ao]|મહિનો)$/;
const NAME_SEPARATOR_PATTERN = /[,;/\n]| [-–] /;
const MOHOR_INDEX = 12;
const MAX_TEXT_LENGTH = 80;

/** Fewer consonants than this do not tell a name from an unrelated word. */
const MIN_CONSONANT_COUNT = 3;

function getConsonants(spellingKey: string): string {
  return spellingKey.replace(/[aih\p{M}અ-ઔહ]/gu, '');
}

/** The returned function finds the index, from 1, of the one name that `terms` spell or number. */
function createNameFinder(names: readonly DayName[]): (terms: string[]) => number | undefined {
  const spellings = names.flatMap(({ english, gujarati, searchAliases }, index) =>
    [english, gujarati, String(index + 1), ...searchAliases].map(spelling => {
      const key = foldSpelling(splitTerms(spelling).join(''));
      return { key, consonants: getConsonants(key), nameIndex: index + 1 };
    }),
  );
  const indexesByKey = new Map(spellings.map(({ key, nameIndex }) => [key, nameIndex]));

  function findByConsonants(consonants: string): number | undefined {
    const matches = spellings.filter(spelling => spelling.consonants === consonants);
    const isUnique = new Set(matches.map(({ nameIndex }) => nameIndex)).size === 1;
    return isUnique && consonants.length >= MIN_CONSONANT_COUNT ? matches[0]?.nameIndex : undefined;
  }

  return terms => {
    // A name can have its number beside it, as in "Behram (20)".
    const nameText = terms.filter(term => /\D/.test(term)).join('') || terms.join('');
    const key = foldSpelling(nameText).replace(/^0/, '');
    return indexesByKey.get(key) ?? findByConsonants(getConsonants(key));
  };
}

const findRojIndex = createNameFinder(ROJ_NAMES);
const findMahIndex = createNameFinder(MAH_NAMES);
const findGathaIndex = createNameFinder(GATHA_NAMES);

function listTerms(text: string): string[] {
  return splitTerms(convertToAsciiDigits(text.slice(0, MAX_TEXT_LENGTH)));
}

function omitLabels(terms: string[]): string[] {
  const patterns = [ROJ_WORD_PATTERN, MAH_WORD_PATTERN, GATHA_WORD_PATTERN];
  return terms.filter(term => !patterns.some(pattern => pattern.test(term)));
}

function buildRojDay(rojIndex: number | undefined, mahIndex: number | undefined): ParsiDay | null {
  return rojIndex && mahIndex ? { kind: 'roj', rojIndex, mahIndex } : null;
}

/** Returns whether the label at `labelIndex` belongs to the first name, or undefined when `text` does not show it. */
function isLabelOfFirstName(text: string, labelIndex: number): boolean | undefined {
  const terms = listTerms(text);
  if (labelIndex === 0 || labelIndex === terms.length - 1) {
    return labelIndex === 0;
  }
  const separatorIndex = text.search(NAME_SEPARATOR_PATTERN);
  if (separatorIndex >= 0) {
    return labelIndex < listTerms(text.slice(0, separatorIndex)).length;
  }
  return TRAILING_LABEL_PATTERN.test(terms[labelIndex] ?? '') ? true : undefined;
}

/** Returns undefined when the labels in `text` do not show the order of its names. */
function startsWithMah(text: string): boolean | undefined {
  const terms = listTerms(text);
  const rojLabelIndex = terms.findIndex(term => ROJ_WORD_PATTERN.test(term));
  const mahLabelIndex = terms.findIndex(term => MAH_WORD_PATTERN.test(term));
  if (mahLabelIndex >= 0) {
    return rojLabelIndex >= 0 ? mahLabelIndex < rojLabelIndex : isLabelOfFirstName(text, mahLabelIndex);
  }
  const isRojFirst = rojLabelIndex >= 0 ? isLabelOfFirstName(text, rojLabelIndex) : undefined;
  return isRojFirst === undefined ? undefined : !isRojFirst;
}

/** Reads "Behram, Adar", or "Mah Adar, Roj Behram", from one cell. */
function parseCombinedCell(terms: string[], isMahFirst: boolean): ParsiDay | null {
  const names = omitLabels(terms);
  for (let splitIndex = 1; splitIndex < names.length; splitIndex++) {
    const [first, second] = [names.slice(0, splitIndex), names.slice(splitIndex)];
    const day = buildRojDay(
      findRojIndex(isMahFirst ? second : first),
      findMahIndex(isMahFirst ? first : second),
    );
    if (day) {
      return day;
    }
  }
  return null;
}

/** Either text may hold both names. Returns null when they name no day. */
export function parseParsiDay(rojText: string, mahText: string): ParsiDay | null {
  const rojTerms = listTerms(rojText);
  const mahTerms = listTerms(mahText);
  const allTerms = [...rojTerms, ...mahTerms];
  const rojName = omitLabels(rojTerms);

  const canBeGatha = /\D/.test(rojName.join('')) || allTerms.some(term => GATHA_WORD_PATTERN.test(term));
  const gathaIndex = canBeGatha ? findGathaIndex(rojName) : undefined;
  if (gathaIndex) {
    return { kind: 'gatha', gathaIndex };
  }
  if (rojTerms.length === 0 || mahTerms.length === 0) {
    const isInMahCell = rojTerms.length === 0;
    return parseCombinedCell(allTerms, startsWithMah(isInMahCell ? mahText : rojText) ?? isInMahCell);
  }
  // "Mah" is also the older name of Roj Mohor.
  const isMohor = rojName.length === 0 && rojTerms.includes('mah');
  return buildRojDay(isMohor ? MOHOR_INDEX : findRojIndex(rojName), findMahIndex(omitLabels(mahTerms)));
}

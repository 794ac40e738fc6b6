// The line syntax that iCalendar and vCard share.
import { FileRefusalError, type RefusalReason } from '../fileRefusal';
import { assertLineCount, MAX_LINE_COUNT } from './importLimits';

/** In vCard 2.1 and vCalendar 1.0, a quoted-printable value continues after each line that ends with "=". */
const QUOTED_PRINTABLE_PATTERN = /^([\w.-]+);[^:\n]*QUOTED-PRINTABLE[^:\n]*:((?:.*=\n)*.*)/gim;

/** ical.js does not decode quoted-printable text, which is percent-encoding with another escape character. */
function decodeQuotedPrintable(value: string): string {
  return value.replaceAll('=\n', '').replace(/(=[\dA-F]{2})+/gi, octets => {
    try {
      return decodeURIComponent(octets.replaceAll('=', '%')).replace(/\r\n?|\n/g, '\\n');
    } catch {
      return '\uFFFD';
    }
  });
}

/** Plain string operations are several times faster than regular expressions without a JIT. */
function unfoldLines(componentText: string): string {
  let text = componentText.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  if (text.toUpperCase().includes('QUOTED-PRINTABLE')) {
    text = text.replace(
      QUOTED_PRINTABLE_PATTERN,
      (_, name, value) => `${name}:${decodeQuotedPrintable(value)}`,
    );
  }
  return text.replaceAll('\n ', '').replaceAll('\n\t', '');
}

/**
 * Returns a function that lists the unfolded, decoded lines of the properties whose names match `namePatterns`.
 * Others, such as photos and attendees, cost time and memory, and ical.js throws on some of them.
 */
export function createLineSelector(namePatterns: string[]): (componentText: string) => string[] {
  const namePattern = new RegExp(`^(?:${namePatterns.join('|')})[;:]`, 'i');
  return componentText => {
    const lines = unfoldLines(componentText).split('\n', MAX_LINE_COUNT + 1);
    assertLineCount(lines.length);
    return lines.filter(line => namePattern.test(line)).map(line => line.trimEnd());
  };
}

/**
 * Yields each component that has one of `names`, because one parse of a large file blocks the UI.
 * Refuses the file with `damageReason` when a BEGIN or an END line has no counterpart.
 */
export function* splitComponents(text: string, names: string[], damageReason: RefusalReason) {
  const boundaryPattern = new RegExp(`(?:^|[\\r\\n\\uFEFF])(BEGIN|END):(${names.join('|')})\\b`, 'gi');
  for (let begin = boundaryPattern.exec(text); begin; begin = boundaryPattern.exec(text)) {
    const name = begin[2]?.toUpperCase();
    const end = boundaryPattern.exec(text);
    if (begin[1]?.toUpperCase() !== 'BEGIN' || end?.[0].trim().toUpperCase() !== `END:${name}`) {
      throw new FileRefusalError(damageReason);
    }
    const endIndex = boundaryPattern.lastIndex;
    yield { name, componentText: text.slice(begin.index, endIndex), endIndex };
  }
}

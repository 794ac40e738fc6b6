import { foldText } from '../text';

/** A possessive ending, an apostrophe, or an invisible joiner or soft hyphen. */
const IGNORED_PATTERN = /['’]s\b|['’]|\u200c|\u200d|\u00ad/g;

/** These scripts put no space between words, so each character is a term. */
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;

/** A word in any script, an emoji without its modifiers, or a flag. */
const TERM_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*|\p{Extended_Pictographic}|\p{Regional_Indicator}{2}/gu;

/** Splits `text` into lowercase terms without accents or punctuation. */
export function splitTerms(text: string): string[] {
  const spacedText = foldText(text).replace(IGNORED_PATTERN, '').replace(UNSPACED_SCRIPT_PATTERN, ' $& ');
  return spacedText.match(TERM_PATTERN) ?? [];
}

/** Lists the distinct terms of `text`, with each hyphenated word also as one term. */
export function listIndexTerms(text: string): string[] {
  const joinedTerms = text.includes('-') ? splitTerms(text.replaceAll('-', '')) : [];
  return [...new Set([...splitTerms(text), ...joinedTerms])];
}

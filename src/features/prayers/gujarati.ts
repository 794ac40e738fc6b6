const CONSONANTS: Record<string, string> = {
  kh: 'ખ',
  gh: 'ઘ',
  ch: 'ચ',
  th: 'થ',
  dh: 'ધ',
  sh: 'શ',
  zh: 'ઝ',
  k: 'ક',
  g: 'ગ',
  j: 'જ',
  t: 'ત',
  d: 'દ',
  n: 'ન',
  p: 'પ',
  f: 'ફ',
  b: 'બ',
  m: 'મ',
  y: 'ય',
  r: 'ર',
  l: 'લ',
  v: 'વ',
  w: 'વ',
  s: 'સ',
  z: 'ઝ',
  h: 'હ',
};

/** The form of each vowel after a consonant. Short a is inherent in the consonant. */
const VOWEL_SIGNS: Record<string, string> = { a: '', ā: 'ા', ã: 'ાં', i: 'િ', ī: 'ી', u: 'ુ', e: 'ે', o: 'ો' };

/** The form of each vowel at the start of a word, or after another vowel. */
const VOWEL_LETTERS: Record<string, string> = {
  a: 'અ',
  ā: 'આ',
  ã: 'આં',
  i: 'ઇ',
  ī: 'ઈ',
  u: 'ઉ',
  e: 'એ',
  o: 'ઓ',
};

/** Joins two consonants into a conjunct. */
const VIRAMA = '\u0acd';
/** The dot that marks a nasal. */
const ANUSVARA = '\u0a82';

type Rule = [pattern: RegExp, replace: (match: string, group: string) => string];

const removeVirama = (conjunct: string) => conjunct.replace(VIRAMA, '');

/** Applied in order to lowercase Roman text. A final consonant gets no virama, as in everyday prayer books. */
const RULES: Rule[] = [
  // i is long in the last syllable (દીન, અસ્તી) and beside another vowel (વઈર્યો, પરીઆન).
  [/i(?=[aāãeou]|[b-df-hj-np-tv-z]*(?![a-zāã]))/g, () => 'ī'],
  [/([aāãeou])i/g, (_, vowel) => `${vowel}ī`],
  // With a short i, "dine" (the religion of) would read as "day".
  [/\bdine\b/g, () => 'dīne'],
  // n is a dot before k and g (યેંઘે), and between short a and a stop (તંદોરોસ્તી). Otherwise it is a letter (સ્પેન્તા).
  [/([aāeiīou])n(?=[kg])/g, (_, vowel) => vowel + ANUSVARA],
  [/an(?=ch|[jtd])/g, () => `a${ANUSVARA}`],
  // An initial khsh has its own letter (ક્ષ્નઓથ્ર).
  [/(^|[\s-])khsh/g, (_, separator) => `${separator}ક્ષ`],
  [/[kgctdsz]h|[b-df-hj-np-tv-z]/g, consonant => CONSONANTS[consonant] ?? consonant],
  // Adjacent consonants form a conjunct, except before h (ફરહંગ).
  [/[ક-હ](?=[ક-સ])/g, consonant => consonant + VIRAMA],
  // h joins only m, y and v (અહ્માઈ, but બેહરામ). d and z join only b, y, r and v (વઝ્રેમ, but મઝદા, પાદશાહ).
  [/હ\u0acd(?![મયવ])|[દઝ]\u0acd(?![બયરવ])/g, removeVirama],
  // r stays a full letter before these consonants when a vowel follows (હોરમઝદ, ફરવરદીન, but કર્દ, વઈર્યો).
  [/[aāeou]ર\u0acd(?=[જઝતથદફબમ][aāeiīou])|[ao]ર\u0acd(?=વ)/g, removeVirama],
  // These pairs span two syllables, and their conjuncts are hard to read (યસ્નેમચ, હોશબામી, અફઝા).
  [/મ\u0acd(?=ચ)|શ\u0acd(?=[ગબ])|ફ\u0acd(?=ઝ)|વ\u0acd(?=દ)/g, removeVirama],
  // The Persian endings -man, -mand and -rā stay apart (બહમન, અંજુમનરા).
  [/હ\u0acd(?=મa(?:ન|\u0a82))|[નમ]\u0acd(?=રā(?:$|[\s,.]))/g, removeVirama],
  [/[ક-હ]([aāãiīueo])/g, (syllable, vowel) => syllable.replace(vowel, VOWEL_SIGNS[vowel] ?? vowel)],
  // Each further vowel of a sequence is a letter of its own (દએવ, મઝદાઓ), never a diphthong sign.
  [/[aāãiīueo]/g, vowel => VOWEL_LETTERS[vowel] ?? vowel],
];

/** Transliterates `romanText`, which must use the spelling of src/data/prayers. */
export function convertToGujarati(romanText: string): string {
  return RULES.reduce((text, [pattern, replace]) => text.replace(pattern, replace), romanText.toLowerCase());
}

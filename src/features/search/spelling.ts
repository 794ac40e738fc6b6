/** Applied in order. Each rule makes two usual ways to write a Parsi name equal. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/ph/g, 'f'], // Pheroze, Feroze
  [/c(?=[eiy])/g, 's'], // Cyrus, Syrus
  [/c(?!h)|q/g, 'k'], // Cawas, Kawas
  [/z/g, 'j'], // Roz, Roj
  [/a[hw]$/, 'a'], // Dinshah, Dinshaw
  [/a[ou]|ow/g, 'av'], // Naoroji, Nowroji, Navroji
  [/w/g, 'v'], // Wadia, Vadia
  [/([bdgjkst])h/g, '$1'], // Zarthosht, Zartost
  [/h[aeo]r/g, 'hr'], // Meher, Mehr
  [/ah(?=[^aeiou])/g, 'eh'], // Bahram, Behram
  [/je$/, 'j'], // Firoze, Firoz
  [/[ey]/g, 'i'], // Khorshed, Khorshid
  [/[ou]/g, 'a'], // Rustom, Rustam; Dhun, Dhan
  [/([a-z])\1+/g, '$1'], // Gool, Gul; Frenny, Freny
  [/ઝ/g, 'જ'], // નવરોઝ, નવરોજ
  [/[શષ]/g, 'સ'], // કુશ્તી, કુસ્તી
  [/\u0a82|\u0acd/g, ''], // આવાં, આવા; મુક્તાદ, મુકતાદ
];

/** Returns the same key for the usual spellings of the lowercase `term`. Other scripts and digits are unchanged. */
export function foldSpelling(term: string): string {
  return SPELLING_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), term);
}

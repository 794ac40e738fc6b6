import { splitTerms } from './searchTerms';

/** Words that people type beside a name, and that a result need not contain. */
const GENERIC_WORDS = new Set(
  [
    'a an and at for in is me my near of on our the this to what when na ni no nu',
    'date dates day days next time times today year meaning',
    'happy mubarak',
    'uncle aunt aunty auntie kaka kaki mama mami masa masi fua fui bhai ben bai mr mrs dr ervad late',
    'birthday anniversary death baj roj salgreh jashan festival prayer prayers nirang agiary',
    'તારીખ મુબારક કાકા કાકી મામા મામી માસા માસી રોજ બાજ સાલગ્રેહ જન્મદિવસ જશન તહેવાર ભણતર અગિયારી ક્યારે છે',
  ].flatMap(splitTerms),
);

/** Returns `terms` without the generic words, unless it has no others. */
export function omitGenericWords(terms: string[]): string[] {
  const specificTerms = terms.filter(term => !GENERIC_WORDS.has(term));
  return specificTerms.length > 0 ? specificTerms : terms;
}

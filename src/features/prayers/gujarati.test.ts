import { listVocabulary } from '../../../tests/support/prayers';
import { convertToGujarati } from './gujarati';

test.each([
  ['short and long a', 'Yathā ahu', 'યથા અહુ'],
  ['an initial vowel', 'ushtā idha erethe okhe āat', 'ઉશ્તા ઇધ એરેથે ઓખે આઅત'],
  ['a final consonant', 'Ashem ratush bād', 'અશેમ રતુશ બાદ'],
  ['a conjunct', 'puthrem Zarathushtro', 'પુથ્રેમ ઝરથુશ્ત્રો'],
  ['s and sh before ch', 'yascha raeshcha', 'યસ્ચ રએશ્ચ'],
  ['initial and medial khsh', 'Khshnaothra Hvare-khshaetem drukhsh', 'ક્ષ્નઓથ્ર હ્વરે-ક્ષએતેમ દ્રુખ્શ'],
  ['a vowel sequence', 'daeva Mazdāo Geush vouru Hāvanee', 'દએવ મઝદાઓ ગેઉશ વોઉરુ હાવનેએ'],
  ['i beside a vowel', 'vairyo gaoyaoitim pariān', 'વઈર્યો ગઓયઓઈતીમ પરીઆન'],
  ['i in the last syllable', 'asti din vahishtem', 'અસ્તી દીન વહિશ્તેમ'],
  ['"dine"', 'dine', 'દીને'],
  ['nasal a', 'hātãm mãthra ãzo', 'હાતાંમ માંથ્ર આંઝો'],
  ['n after nasal a', 'ayãncha', 'અયાંન્ચ'],
  ['n before g', 'Yenghe māongho hazangrem', 'યેંઘે માઓંઘો હઝંગ્રેમ'],
  ['n before another stop', 'Tandorosti Spentā', 'તંદોરોસ્તી સ્પેન્તા'],
  ['h before a consonant', 'ahmāi hyat Behrām', 'અહ્માઈ હ્યત બેહરામ'],
  ['h after a consonant', 'farhang', 'ફરહંગ'],
  ['d and z before a consonant', 'dregvāo pādshāh vazrem yazdān', 'દ્રેગ્વાઓ પાદશાહ વઝ્રેમ યઝદાન'],
  ['r as the calendar spells it', 'Hormazd Khordād Amardād Farvardin', 'હોરમઝદ ખોરદાદ અમરદાદ ફરવરદીન'],
  ['r at the end of a syllable', 'Zarthushti meherbān farzandān', 'ઝરથુશ્તી મેહેરબાન ફરઝંદાન'],
  ['r in a final cluster', 'kard gerd', 'કર્દ ગેર્દ'],
  ['the ending -cha after m', 'yasnemcha yāonghãmchā', 'યસ્નેમચ યાઓંઘાંમચા'],
  ['a pair that spans two syllables', 'Hoshbāmi afzā avdum', 'હોશબામી અફઝા અવદુમ'],
  ['a Persian ending', 'Bahman khorehmand anjumanrā,', 'બહમન ખોરેહમંદ અંજુમનરા,'],
  ['w and zh', 'thwā izhāchā', 'થ્વા ઇઝાચા'],
  ['punctuation', 'Nemase-te, roz …?', 'નેમસે-તે, રોઝ …?'],
])('transliterates %s', (_, romanText, expectedText) => {
  expect(convertToGujarati(romanText)).toBe(expectedText);
});

test('converts every word of the book to well-formed Gujarati syllables', () => {
  const wellFormedPattern = /^(?:(?:(?:[ક-હ]\u0acd)*[ક-હ][\u0abe-\u0acb]?|[અ-ઓ])\u0a82?|[,.:?…-])+$/;

  const words = listVocabulary().map(convertToGujarati);

  expect(words.filter(word => !wellFormedPattern.test(word))).toEqual([]);
});

import type { GahId } from '../types/times';

type Name = { english: string; gujarati: string; searchAliases: string[] };

/** `hyphenated` is the name on two lines, for a calendar cell that is too narrow for it. */
export type DayName = Name & { hyphenated?: { english?: string; gujarati?: string } };

export const ROJ_NAMES: readonly DayName[] = [
  {
    english: 'Hormazd',
    hyphenated: { english: 'Hor-\nmazd' },
    gujarati: 'હોરમઝદ',
    searchAliases: [
      'Hormuzd',
      'Hormuz',
      'Ohrmazd',
      'Dadar Hormazd',
      'Hormasd',
      'Hormaz',
      'Ahuramazda',
      'હોરમજદ',
    ],
  },
  {
    english: 'Bahman',
    gujarati: 'બહમન',
    searchAliases: ['Behman', 'Boman', 'Vohuman', 'Bamman', 'Bahaman', 'બેહમન'],
  },
  {
    english: 'Ardibehesht',
    gujarati: 'અરદીબહેશ્ત',
    hyphenated: { english: 'Ardi-\nbehesht', gujarati: 'અરદી-\nબહેશ્ત' },
    searchAliases: [
      'Ardibehest',
      'Ardibahesht',
      'Ardibesht',
      'Ardebehest',
      'Ardwahisht',
      'Ardibahest',
      'Ordibehesht',
      'અર્દીબહેશ્ત',
      'અરદીબહેસ્ત',
    ],
  },
  {
    english: 'Shehrevar',
    gujarati: 'શહેરેવર',
    hyphenated: { english: 'Shehre-\nvar' },
    searchAliases: [
      'Shahrevar',
      'Sherevar',
      'Seherevar',
      'Shahrewar',
      'Shahrivar',
      'Sheherevar',
      'Shehrivar',
    ],
  },
  {
    english: 'Aspandarmad',
    gujarati: 'અસ્પંદાર્મદ',
    hyphenated: { english: 'Aspan-\ndarmad' },
    searchAliases: [
      'Spendarmad',
      'Asfandarmad',
      'Aspandard',
      'Asfandard',
      'Spandarmad',
      'Aspandad',
      'Asfandad',
      'Esfand',
      'સ્પેન્દાર્મદ',
      'અસ્ફંદાર્મદ',
    ],
  },
  { english: 'Khordad', gujarati: 'ખોરદાદ', searchAliases: ['Hordad', 'Khurdad', 'Khordaad'] },
  {
    english: 'Amardad',
    gujarati: 'અમરદાદ',
    hyphenated: { english: 'Amar-\ndad' },
    searchAliases: ['Amerdad', 'Amurdad', 'Amordad', 'Amardaad', 'Mordad'],
  },
  {
    english: 'Dae-pa-Adar',
    gujarati: 'દએપઆદર',
    hyphenated: { english: 'Dae-pa-\nAdar' },
    searchAliases: ['Daepadar', 'Dae Adar', 'Daepaadar', 'Depadar', 'Dep Adar', 'દેપઆદર'],
  },
  { english: 'Adar', gujarati: 'આદર', searchAliases: ['Aadar', 'Azar', 'Adur', 'Atash'] },
  { english: 'Avan', gujarati: 'આવાં', searchAliases: ['Ava', 'Aban', 'Aavaan', 'Awan', 'Avaan'] },
  {
    english: 'Khorshed',
    gujarati: 'ખોરશેદ',
    hyphenated: { english: 'Khor-\nshed' },
    searchAliases: ['Khurshed', 'Khor', 'Khorshid', 'Khursheed'],
  },
  { english: 'Mohor', gujarati: 'મોહોર', searchAliases: ['Mohr', 'Mhor'] },
  { english: 'Tir', gujarati: 'તીર', searchAliases: ['Teshtar Tir', 'Tishtar', 'Tester Tir', 'Teer'] },
  { english: 'Gosh', gujarati: 'ગોશ', searchAliases: ['Goash', 'Geush', 'Drvasp'] },
  {
    english: 'Dae-pa-Meher',
    gujarati: 'દએપમહેર',
    hyphenated: { english: 'Dae-pa-\nMeher' },
    searchAliases: ['Dae Meher', 'Dae-pa-Mehr', 'Daepmeher', 'Depmeher', 'દએપમેહેર'],
  },
  { english: 'Meher', gujarati: 'મેહેર', searchAliases: ['Mehr', 'Mihr', 'Maher', 'Mehar', 'મહેર'] },
  { english: 'Sarosh', gujarati: 'સરોશ', searchAliases: ['Srosh', 'Saroash', 'Sorush'] },
  {
    english: 'Rashne',
    gujarati: 'રશ્ને',
    searchAliases: ['Rashna', 'Rashn', 'Rashnu', 'Rasne', 'Rashni', 'રશને'],
  },
  {
    english: 'Farvardin',
    gujarati: 'ફરવરદીન',
    hyphenated: { english: 'Farvar-\ndin' },
    searchAliases: ['Fravardin', 'Fravadin', 'Farvarden', 'Frawardin', 'Farvardeen', 'Farwardin'],
  },
  {
    english: 'Behram',
    gujarati: 'બહેરામ',
    searchAliases: ['Bahram', 'Baheram', 'Beheram', 'Varahram', 'બેહેરાંમ'],
  },
  { english: 'Ram', gujarati: 'રામ', searchAliases: ['Raam', 'Mino Ram', 'રાંમ'] },
  { english: 'Govad', gujarati: 'ગોવાદ', searchAliases: ['Guvad', 'Gowad'] },
  {
    english: 'Dae-pa-Din',
    gujarati: 'દએપદીન',
    hyphenated: { english: 'Dae-pa-\nDin' },
    searchAliases: ['Daepdin', 'Dae Deen', 'Dae-pa Deen', 'Depdin', 'Daepadin'],
  },
  { english: 'Din', gujarati: 'દીન', searchAliases: ['Deen', 'Den', 'Daen'] },
  {
    english: 'Ashishvangh',
    gujarati: 'અશીશવંઘ',
    hyphenated: { english: 'Ashish-\nvangh' },
    searchAliases: ['Ashishwangh', 'Ashisvang', 'Ashishavang', 'Ard', 'Ashishvang', 'Ashishwang'],
  },
  { english: 'Ashtad', gujarati: 'આશ્તાદ', searchAliases: ['Astad', 'Aashtad', 'આશતાદ', 'આસતાદ'] },
  { english: 'Asman', gujarati: 'આસમાન', searchAliases: ['Aasemaan', 'Mino Asman', 'Aasman'] },
  { english: 'Zamyad', gujarati: 'જમીઆદ', searchAliases: ['Jamyad', 'Zamyat', 'Zamiad'] },
  {
    english: 'Mareshpand',
    gujarati: 'મારેસ્પંદ',
    hyphenated: { english: 'Maresh-\npand' },
    searchAliases: ['Marespand', 'Mahrespand', 'Manrespand', 'Mahraspand'],
  },
  {
    english: 'Aneran',
    gujarati: 'અનેરાન',
    searchAliases: ['Mino Aneran', 'Anaram', 'Aniran', 'Anagran', 'અનેરાંન'],
  },
];

function getRojName(english: string): Name {
  const name = ROJ_NAMES.find(rojName => rojName.english === english);
  if (!name) {
    throw new RangeError(`english (${english}) must be the name of a Roj`);
  }
  return name;
}

/** Each Mah but Dae has the name of a Roj. */
export const MAH_NAMES: readonly Name[] = [
  getRojName('Farvardin'),
  getRojName('Ardibehesht'),
  getRojName('Khordad'),
  getRojName('Tir'),
  getRojName('Amardad'),
  getRojName('Shehrevar'),
  getRojName('Meher'),
  getRojName('Avan'),
  getRojName('Adar'),
  { english: 'Dae', gujarati: 'દએ', searchAliases: ['Dae Dadar', 'Dae Dadaar', 'Dai', 'Deh', 'Dey', 'Daye'] },
  getRojName('Bahman'),
  getRojName('Aspandarmad'),
];

/** The sixth day exists only in a Fasli leap year. */
export const GATHA_NAMES: readonly DayName[] = [
  {
    english: 'Ahunavad',
    gujarati: 'અહુનવદ',
    hyphenated: { english: 'Ahuna-\nvad' },
    searchAliases: ['Ahunvad', 'Ahunavaiti', 'Ahunawad'],
  },
  {
    english: 'Ushtavad',
    gujarati: 'ઉસ્તવદ',
    hyphenated: { english: 'Ushta-\nvad' },
    searchAliases: ['Ushtavaiti', 'Ustavad', 'Ushtawad'],
  },
  {
    english: 'Spentomad',
    gujarati: 'સ્પેનતોમદ',
    hyphenated: { english: 'Spento-\nmad' },
    searchAliases: ['Spentamad', 'Spentamainyu', 'Spentomard'],
  },
  {
    english: 'Vohukshathra',
    gujarati: 'વોહુક્ષથ્ર',
    hyphenated: { english: 'Vohu-\nkshathra' },
    searchAliases: ['Vohukhshathra', 'Vohuxshathra', 'Vohu Khshathra', 'Vohukhshatra'],
  },
  {
    english: 'Vahishtoisht',
    gujarati: 'વહીશ્તોઇસ્ત',
    hyphenated: { english: 'Vahish-\ntoisht', gujarati: 'વહીશ્તો-\nઇસ્ત' },
    searchAliases: ['Vahishtoishti', 'Vahishtoish', 'Vahistoist', 'Vahishtoist'],
  },
  {
    english: 'Avardad-sal-Gah',
    gujarati: 'અવરદાદ સાલ ગાહ',
    hyphenated: { english: 'Avardad\nsal-Gah', gujarati: 'અવરદાદ\nસાલ ગાહ' },
    searchAliases: ['Avardad Sal'],
  },
];

export const GAH_NAMES: Record<GahId, Name> = {
  havan: { english: 'Havan', gujarati: 'હાવન', searchAliases: ['Hawan', 'Haavan'] },
  rapithwin: {
    english: 'Rapithwin',
    gujarati: 'રપિથ્વન',
    searchAliases: ['Rapithwan', 'Rapithvan', 'Rapthwin', 'Rapithvin', 'Rapitwan'],
  },
  uzirin: {
    english: 'Uzirin',
    gujarati: 'ઉજીરન',
    searchAliases: ['Uziran', 'Uzerin', 'Uziren', 'Ujiran', 'Ujirin', 'Uzeerin', 'ઉઝિરન'],
  },
  aiwisruthrem: {
    english: 'Aiwisruthrem',
    gujarati: 'અઈવીસ્ત્રુથ્રેમ',
    searchAliases: [
      'Aivisruthrem',
      'Aiwisruthrim',
      'Aiwishuthrem',
      'Aevishuthrem',
      'Avishtrum',
      'Aivisuthrem',
      'Aiwisuthrem',
      'અઈવિસ્ત્રુથ્રેમ',
    ],
  },
  ushahin: { english: 'Ushahin', gujarati: 'ઉશહિન', searchAliases: ['Ushahen', 'Ushen', 'Ushain'] },
  secondHavan: { english: 'Second Havan', gujarati: 'બીજી હાવન', searchAliases: ['Biji Havan'] },
};

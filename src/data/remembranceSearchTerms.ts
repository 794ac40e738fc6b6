export const REMEMBRANCE_START_TERMS = {
  aliases: [
    'Funeral',
    'Death',
    'Died',
    'Demise',
    'Expired',
    'Last rites',
    'Paidust',
    'Paydast',
    'Uthamna',
    'Uthamnu',
    'મરણ',
    'અવસાન',
    'પાયદસ્ત',
    'ઉઠમણું',
  ],
  keywords: [
    'dead passing bereavement remembrance ceremonies rituals',
    'father mother husband wife',
    'burial cremation Dokhma Doongerwadi',
    'Sachkar Sarna Chaharum Dasmu Masiso Chhamsi Varsi',
  ],
};

export const NAAMGRAHAN_TERMS = {
  aliases: ['Naam Grahan', 'Namgharan', 'નામગ્રહણ'],
  keywords: ['family names list', 'departed ancestors', 'Baj request', 'Muktad request'],
};

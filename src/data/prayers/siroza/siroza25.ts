import type { Passage } from '../../../types/prayer';

export const SIROZA_25: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ashoish vanghuyāo,',
      'Chistoish vanghuyāo,',
      'Erethe vanghuyāo,',
      'Rasãstāto vanghuyāo,',
      'khvarenangho savangho',
      'Mazdadhātahe.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Pārendyāo raorathayāo,',
      'Airyanãm khvareno Mazdadhātanãm,',
      'Kāvayehecha khvarenangho',
      'Mazdadhātahe,',
      'akhvaretahecha khvarenangho',
      'Mazdadhātahe,',
      'Zarathushtrahecha khvarenangho',
      'Mazdadhātahe.',
    ],
  },
];

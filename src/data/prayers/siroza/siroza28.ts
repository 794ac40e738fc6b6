import type { Passage } from '../../../types/prayer';

export const SIROZA_28: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Zemo hudhāongho yazatahe,',
      'imāo asāo, imāo shoithrāo,',
      'garoish Ushi-darenahe,',
      'Mazdadhātahe asha-khvāthrahe.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vispaeshãmcha gairinãm,',
      'asha-khvāthranãm pouru-khvāthranãm',
      'Mazdadhātanãm,',
      'Kāvayehecha khvarenangho',
      'Mazdadhātahe,',
      'akhvaretahecha khvarenangho',
      'Mazdadhātahe.',
    ],
  },
];

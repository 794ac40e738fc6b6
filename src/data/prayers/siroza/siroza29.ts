import type { Passage } from '../../../types/prayer';

export const SIROZA_29: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Mãthrahe Spentahe',
      'ashaono verezyanghahe,',
      'dātahe vidaevahe,',
      'dātahe Zarathushtroish,',
      'dareghayāo upayanayāo,',
      'daenayāo vanghuyāo Māzdayasnoish.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Zarazdātoish Mãthrahe Spentahe,',
      'ushi-darethrem',
      'daenayāo Māzdayasnoish,',
      'vaedhim Mãthrahe Spentahe,',
      'āsnahe khrathwo Mazdadhātahe,',
      'gaosho-srutahe',
      'khrathwo Mazdadhātahe.',
    ],
  },
];

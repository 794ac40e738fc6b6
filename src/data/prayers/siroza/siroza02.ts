import type { Passage } from '../../../types/prayer';

export const SIROZA_02: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Vanghave Mananghe,',
      'Ākhshtoish hãm-vaintyāo,',
      'taradhāto anyāish dāmãn,',
      'āsnahe khrathwo Mazdadhātahe,',
      'gaosho-srutahe',
      'khrathwo Mazdadhātahe.',
    ],
  },
];

import type { Passage } from '../../../types/prayer';

export const SIROZA_13: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Tishtryehe stāro',
      'raevato khvarenanghato,',
      'Satavaesahe frāpahe',
      'surahe Mazdadhātahe,',
      'stārãm afsh-chithranãm,',
      'zemas-chithranãm,',
      'urvaro-chithranãm Mazdadhātanãm,',
      'Vananto stāro Mazdadhātahe,',
      'ave stāro yoi Haptoiringa,',
      'Mazdadhāta',
      'khvarenanghanta baeshazya.',
    ],
  },
];

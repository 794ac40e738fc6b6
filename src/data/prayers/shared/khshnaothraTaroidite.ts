import type { Passage } from '../../../types/prayer';

export const KHSHNAOTHRA_TAROIDITE: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Khshnaothra Ahurahe Mazdāo,',
      'taroidite angrahe mainyeush.',
      'Haithyā varshtãm',
      'hyat vasnā ferashotemem.',
      'Staomi ashem.',
    ],
  },
];

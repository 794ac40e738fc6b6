import type { Passage } from '../../../types/prayer';

export const GAH_UZIRIN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Uzayeirināi',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Frādat-virāi Dakhyumāicha',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
];

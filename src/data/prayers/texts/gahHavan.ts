import type { Passage } from '../../../types/prayer';

export const GAH_HAVAN: Passage[] = [
  {
    kind: 'verse',
    lines: ['Hāvanee', 'ashaone ashahe rathwe,', 'yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'],
  },
  {
    kind: 'verse',
    lines: [
      'Sāvanghee Visyāicha',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
];

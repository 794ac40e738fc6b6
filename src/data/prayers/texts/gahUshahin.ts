import type { Passage } from '../../../types/prayer';

export const GAH_USHAHIN: Passage[] = [
  {
    kind: 'verse',
    lines: ['Ushahināi', 'ashaone ashahe rathwe,', 'yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'],
  },
  {
    kind: 'verse',
    lines: [
      'Berejyāi Nmānyāicha',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
];

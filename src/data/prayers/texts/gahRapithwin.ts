import type { Passage } from '../../../types/prayer';

export const GAH_RAPITHWIN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Rapithwināi',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Frādat-fshave Zantumāicha',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
];

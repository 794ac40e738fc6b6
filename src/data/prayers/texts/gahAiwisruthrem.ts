import type { Passage } from '../../../types/prayer';

export const GAH_AIWISRUTHREM: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Aiwisruthremāi aibigayāi',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Frādat-vispãm-hujyātee',
      'Zarathushtrotemāicha',
      'ashaone ashahe rathwe,',
      'yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
];

import type { Passage } from '../../../types/prayer';

export const SAROSH_YASHT_KARDA_OPENING: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Sraoshem ashim huraodhem,',
      'verethrājanem frādat-gaethem,',
      'ashavanem',
      'ashahe ratum yazamaide.',
    ],
  },
];

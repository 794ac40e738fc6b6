import type { Passage } from '../../../types/prayer';

export const SAROSH_YASNEMCHA: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Yasnemcha vahmemcha',
      'aojascha zavarecha āfrināmi,',
      'Sraoshahe ashyehe takhmahe,',
      'tanu-mãthrahe',
      'darshi-draosh Āhuiryehe.',
    ],
  },
];

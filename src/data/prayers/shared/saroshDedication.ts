import type { Passage } from '../../../types/prayer';

export const SAROSH_DEDICATION: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Sraoshahe ashyehe takhmahe,',
      'tanu-mãthrahe',
      'darshi-draosh Āhuiryehe,',
      'khshnaothra yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
];

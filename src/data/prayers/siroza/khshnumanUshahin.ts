import type { Passage } from '../../../types/prayer';

export const KHSHNUMAN_USHAHIN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Sraoshahe ashyehe ashivato,',
      'verethrājano frādat-gaethahe,',
      'Rashnaosh razishtahe,',
      'Arshtātascha frādat-gaethayāo',
      'varedat-gaethayāo.',
    ],
  },
];

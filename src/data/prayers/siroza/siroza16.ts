import type { Passage } from '../../../types/prayer';

export const SIROZA_16: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Mithrahe vouru-gaoyaoitoish,',
      'hazangro-gaoshahe,',
      'baevare-chashmano,',
      'aokhto-nāmano yazatahe,',
      'Rāmano khvāstrahe.',
    ],
  },
];

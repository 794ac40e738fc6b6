import type { Passage } from '../../../types/prayer';

export const SIROZA_19: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ashaonãm fravashinãm,',
      'ughranãm aiwithuranãm,',
      'paoiryo-tkaeshanãm fravashinãm,',
      'nabānazdishtanãm fravashinãm.',
    ],
  },
];

import type { Passage } from '../../../types/prayer';

export const KHSHNUMAN_AIWISRUTHREM: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ashāunãm fravashinãm,',
      'ghenānãmcha viro-vãthwanãm,',
      'yāiryayāoscha hushitoish,',
      'Amahecha hutāshtahe huraodhahe,',
      'Verethraghnahecha Ahuradhātahe,',
      'vanaintyāoscha uparatāto.',
    ],
  },
];

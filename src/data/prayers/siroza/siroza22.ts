import type { Passage } from '../../../types/prayer';

export const SIROZA_22: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Vātahe hudhāonghahe,',
      'adharahe uparahe,',
      'fratarahe paschāithyehe,',
      'nairyayāo hãm-varetoish.',
    ],
  },
];

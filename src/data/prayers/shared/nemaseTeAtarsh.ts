import type { Passage } from '../../../types/prayer';

export const NEMASE_TE_ATARSH: Passage[] = [
  {
    kind: 'verse',
    lines: ['Khshnaothra Ahurahe Mazdāo.', 'Nemase-te Ātarsh', 'Mazdāo Ahurahe hudhāo,', 'mazishta yazata.'],
  },
];

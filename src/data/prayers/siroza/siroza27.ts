import type { Passage } from '../../../types/prayer';

export const SIROZA_27: Passage[] = [
  {
    kind: 'verse',
    lines: ['Ashno berezato surahe,', 'vahishtahe angheush ashaonãm,', 'raochangho vispo-khvāthro.'],
  },
];

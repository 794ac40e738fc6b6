import type { Passage } from '../../../types/prayer';

export const KHSHNUMAN_UZIRIN: Passage[] = [
  { kind: 'verse', lines: ['Berezato Ahurahe nafedhro apãm,', 'apascha Mazdadhātayāo.'] },
];

import type { Passage } from '../../../types/prayer';

export const FRAVARANE: Passage[] = [
  { kind: 'verse', lines: ['Fravarāne', 'Mazdayasno Zarathushtrish,', 'vidaevo Ahura-tkaesho.'] },
];

import type { Passage } from '../../../types/prayer';

export const BA_NAME_YAZAD: Passage[] = [
  { kind: 'verse', lines: ['Ba nāme yazade', 'bakhshāyandehe', 'bakhshāyeshgare meherbān.'] },
];

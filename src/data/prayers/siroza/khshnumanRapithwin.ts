import type { Passage } from '../../../types/prayer';

export const KHSHNUMAN_RAPITHWIN: Passage[] = [
  { kind: 'verse', lines: ['Ashahe Vahishtahe,', 'Āthrascha Ahurahe Mazdāo.'] },
];

import type { Passage } from '../../../types/prayer';

export const SIROZA_01: Passage[] = [
  { kind: 'verse', lines: ['Ahurahe Mazdāo,', 'raevato khvarenanghato,', 'Ameshanãm Spentanãm.'] },
];

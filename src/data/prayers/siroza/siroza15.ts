import type { Passage } from '../../../types/prayer';

export const SIROZA_15: Passage[] = [
  { kind: 'verse', lines: ['Dathusho Ahurahe Mazdāo,', 'raevato khvarenanghato,', 'Ameshanãm Spentanãm.'] },
];

import type { Passage } from '../../../types/prayer';

export const SIROZA_04: Passage[] = [
  { kind: 'verse', lines: ['Khshathrahe Vairyehe,', 'ayokhshustahe,', 'marezhdikāi thrāyo-drigaove.'] },
];

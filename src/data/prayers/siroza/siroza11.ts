import type { Passage } from '../../../types/prayer';

export const SIROZA_11: Passage[] = [
  { kind: 'verse', lines: ['Hvare-khshaetahe ameshahe,', 'raevahe aurvat-aspahe.'] },
];

import type { Passage } from '../../../types/prayer';

export const SIROZA_17: Passage[] = [
  { kind: 'verse', lines: ['Sraoshahe ashyehe takhmahe,', 'tanu-mãthrahe', 'darshi-draosh Āhuiryehe.'] },
];

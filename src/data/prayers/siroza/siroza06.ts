import type { Passage } from '../../../types/prayer';

export const SIROZA_06: Passage[] = [
  { kind: 'verse', lines: ['Haurvatāto rathwo,', 'yāiryayāo hushitoish,', 'saredhaeibyo ashahe ratubyo.'] },
];

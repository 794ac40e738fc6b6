import type { Passage } from '../../../types/prayer';

export const SIROZA_20: Passage[] = [
  {
    kind: 'verse',
    lines: ['Amahe hutāshtahe huraodhahe,', 'Verethraghnahe Ahuradhātahe,', 'vanaintyāoscha uparatāto.'],
  },
];

import type { Passage } from '../../../types/prayer';

export const GAH_DEDICATION: Passage[] = [
  {
    kind: 'gahVariants',
    variants: [
      { gahIds: ['havan', 'secondHavan'], passages: [{ kind: 'reference', textId: 'gah-havan', count: 1 }] },
      { gahIds: ['rapithwin'], passages: [{ kind: 'reference', textId: 'gah-rapithwin', count: 1 }] },
      { gahIds: ['uzirin'], passages: [{ kind: 'reference', textId: 'gah-uzirin', count: 1 }] },
      { gahIds: ['aiwisruthrem'], passages: [{ kind: 'reference', textId: 'gah-aiwisruthrem', count: 1 }] },
      { gahIds: ['ushahin'], passages: [{ kind: 'reference', textId: 'gah-ushahin', count: 1 }] },
    ],
  },
];

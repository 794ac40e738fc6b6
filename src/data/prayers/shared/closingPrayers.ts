import type { Passage } from '../../../types/prayer';

export const CLOSING_PRAYERS: Passage[] = [
  { kind: 'reference', textId: 'ahmai-raeshcha', count: 1 },
  { kind: 'reference', textId: 'hazangrem', count: 1 },
  { kind: 'reference', textId: 'jasa-me-avanghe-mazda-closing', count: 1 },
  { kind: 'reference', textId: 'kerfeh-mozd', count: 1 },
];

import type { Passage } from '../../../types/prayer';

export const PATET_FORMULA: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Az hamā gunāh patet pashemānum,',
      'az harvastin',
      'dushmat duzhukht duzhvarsht,',
      'mem pa geti manid,',
      'oem goft, oem kard, oem jast,',
      'oem bun bud ested.',
      'Az ān gunāh',
      'manashni gavashni kunashni,',
      'tani ravāni, geti minoāni,',
      'okhe awākhsh pashemān,',
      'pa se gavashni pa patet hom.',
    ],
  },
];

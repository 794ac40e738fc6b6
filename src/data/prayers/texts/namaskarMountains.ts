import type { Passage } from '../../../types/prayer';

const NAMASKAR_MOUNTAINS_REFRAIN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Vispāo garayo',
      'asha-khvāthrāo pouru-khvāthrāo,',
      'Mazdadhāta ashavana,',
      'ashahe ratavo yazamaide.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const NAMASKAR_MOUNTAINS: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'repetition', count: 3, passages: NAMASKAR_MOUNTAINS_REFRAIN },
  { kind: 'reference', textId: 'ahmai-raeshcha', count: 1 },
  { kind: 'reference', textId: 'hazangrem', count: 1 },
  { kind: 'reference', textId: 'jasa-me-avanghe-mazda-closing', count: 1 },
  { kind: 'reference', textId: 'kerfeh-mozd', count: 1 },
];

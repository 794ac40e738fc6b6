import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';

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
  ...CLOSING_PRAYERS,
];

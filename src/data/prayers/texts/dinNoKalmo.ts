import type { Passage } from '../../../types/prayer';
import { BA_NAME_YAZAD } from '../shared/baNameYazad';
import { SIROZA_24 } from '../siroza/siroza24';

const DIN_NO_KALMO_REFRAIN: Passage[] = [
  ...SIROZA_24,
  {
    kind: 'verse',
    lines: [
      'Dine beh rāst va dorost,',
      'ke Khodāe bar khalk ferestādeh,',
      'in ast ke Zartosht āvardeh ast.',
      'Din dine Zartosht,',
      'dine Ahura Mazda dādeh Zartosht.',
      'Ashaone.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const DIN_NO_KALMO: Passage[] = [
  ...BA_NAME_YAZAD,
  { kind: 'repetition', count: 3, passages: DIN_NO_KALMO_REFRAIN },
];

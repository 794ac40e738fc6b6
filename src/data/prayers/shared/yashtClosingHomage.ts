import type { Passage } from '../../../types/prayer';
import { NAMASKAR_PLANTS_REFRAIN } from './namaskarPlantsRefrain';
import { NAMASKAR_WATER_REFRAIN } from './namaskarWaterRefrain';

const NIYAYESH_DAD_DIN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Amāvand pirozgar,',
      'amāvandi pirozgari.',
      'Dād din beh Māzdayasnān,',
      'āgāhi ravāi goāfrangāni bād,',
      'haft keshvar zamin aedun bād.',
      'Man āno āwāyad shudan,',
      'man āno āwāyad shudan,',
      'man āno āwāyad shudan.',
    ],
  },
];

const DADAR_GEHAN: Passage[] = [
  { kind: 'verse', lines: ['Dādāre gehān,', 'dine Māzdayasni,', 'dāde Zarthushti.'] },
];

const NIYAYESH_WATERS_PLANTS: Passage[] = [...NAMASKAR_WATER_REFRAIN, ...NAMASKAR_PLANTS_REFRAIN];

export const YASHT_CLOSING_HOMAGE: Passage[] = [
  ...NIYAYESH_DAD_DIN,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'instruction', id: 'faceSouth' },
  ...DADAR_GEHAN,
  ...NIYAYESH_WATERS_PLANTS,
  { kind: 'instruction', id: 'turnBack' },
];

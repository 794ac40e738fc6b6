import type { Passage } from '../../../types/prayer';
import { BA_NAME_YAZAD } from '../shared/baNameYazad';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';

export const BAJ_MEALS: Passage[] = [
  ...BA_NAME_YAZAD,
  {
    kind: 'verse',
    lines: [
      'Ahura Mazda Khodāe.',
      'Ithā āt yazamaide Ahurem Mazdãm,',
      'ye gãmchā ashemchā dāt,',
      'apaschā dāt',
      'urvarāoschā vanghuhish,',
      'raochāoschā dāt',
      'bumimchā vispāchā vohu.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  { kind: 'instruction', id: 'eatInSilence' },
  { kind: 'reference', textId: 'ashem-vohu', count: 4 },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
  { kind: 'instruction', id: 'retieKusti' },
];

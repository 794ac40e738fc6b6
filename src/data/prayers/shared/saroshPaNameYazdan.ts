import type { Passage } from '../../../types/prayer';

export const SAROSH_PA_NAME_YAZDAN: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Pa nāme yazdān,',
      'Ahura Mazda Khodāe awazuni,',
      'gorje khoreh awazāyād.',
      'Sarosh asho, tagi, tan-farmān,',
      'shekaft-zin, zin-awazār,',
      'sālāre dāmāne',
      'Ahura Mazda be-rasād.',
    ],
  },
];

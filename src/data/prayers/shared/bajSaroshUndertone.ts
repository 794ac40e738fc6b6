import type { Passage } from '../../../types/prayer';

export const BAJ_SAROSH_UNDERTONE: Passage[] = [
  {
    kind: 'verse',
    isUndertone: true,
    lines: [
      'Sarosh asho, tagi, tan-farmān,',
      'shekaft-zin, zin-awazār,',
      'sālāre dāmāne',
      'Ahura Mazda be-rasād.',
      'Aedun bād.',
    ],
  },
];

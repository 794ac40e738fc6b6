import type { Passage } from '../../../types/prayer';

export const AHURA_MAZDA_KHODAE_UNDERTONE: Passage[] = [
  {
    kind: 'verse',
    isUndertone: true,
    lines: [
      'Ahura Mazda Khodāe,',
      'awazunie mardum,',
      'mardum sardagān,',
      'hamā sardagān,',
      'hambāyaste vehān,',
      'oem behedin Māzdayasnān,',
      'āgāhi āstavāni neki rasānad.',
      'Aedun bād.',
    ],
  },
];

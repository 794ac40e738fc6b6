import type { Passage } from '../../../types/prayer';

export const SIROZA_30: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Anaghranãm raochanghãm',
      'khvadhātanãm,',
      'raokhshnahe Garo-nmānahe,',
      'misvānahe gātvahe khvadhātahe,',
      'Chinvat-peretum Mazdadhātãm.',
    ],
  },
];

import type { Passage } from '../../../types/prayer';

export const GAH_OPENING_HOMAGE: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ahurem Mazdãm',
      'ashavanem ashahe ratum yazamaide.',
      'Zarathushtrem',
      'ashavanem ashahe ratum yazamaide.',
      'Zarathushtrahe ashaono',
      'fravashim yazamaide.',
      'Ameshe Spente ashaonãm yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ashāunãm vanghuhish surāo spentāo',
      'fravashayo yazamaide,',
      'astvato manakhyācha.',
      'Apanotemem rathwãm yazamaide,',
      'yaetushtemem yazatanãm,',
      'hanghanushtemem ashahe rathwãm',
      'aiwinasãstemem,',
      'jaghmushtemãm ashaono ashahe rathwo',
      'ratufritim yazamaide.',
    ],
  },
];

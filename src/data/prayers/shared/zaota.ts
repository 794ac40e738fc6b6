import type { Passage } from '../../../types/prayer';

export const ZAOTA: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Yathā ahu vairyo',
      'zaotā frā me mrute,',
      'athā ratush ashāt chit hachā,',
      'frā ashava vidhvāo mraotu.',
    ],
  },
];

import type { Passage } from '../../../types/prayer';

export const SIROZA_21: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Rāmano khvāstrahe,',
      'Vayaosh uparo-kairyehe,',
      'taradhāto anyāish dāmãn,',
      'aetat te Vayo',
      'yat te asti Spento-mainyaom.',
      'Thwāshahe khvadhātahe,',
      'Zravānahe akaranahe,',
      'Zravānahe daregho-khvadhātahe.',
    ],
  },
];

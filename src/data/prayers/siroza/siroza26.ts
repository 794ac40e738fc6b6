import type { Passage } from '../../../types/prayer';

export const SIROZA_26: Passage[] = [
  {
    kind: 'verse',
    lines: ['Arshtāto frādat-gaethayāo,', 'garoish Ushi-darenahe,', 'Mazdadhātahe asha-khvāthrahe.'],
  },
];

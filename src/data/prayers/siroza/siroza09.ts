import type { Passage } from '../../../types/prayer';

export const SIROZA_09: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Āthro Ahurahe Mazdāo puthra,',
      'khvarenangho savangho',
      'Mazdadhātahe,',
      'Airyanãm khvareno Mazdadhātanãm,',
      'Kāvayehecha khvarenangho',
      'Mazdadhātahe.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āthro Ahurahe Mazdāo puthra,',
      'Kavoish Haosravanghahe,',
      'varoish Haosravanghahe,',
      'Asnvantahe garoish Mazdadhātahe,',
      'Chaechistahe varoish Mazdadhātahe,',
      'Kāvayehecha khvarenangho',
      'Mazdadhātahe.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āthro Ahurahe Mazdāo puthra,',
      'Raevantahe garoish Mazdadhātahe,',
      'Kāvayehecha khvarenangho',
      'Mazdadhātahe.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āthro Ahurahe Mazdāo puthra,',
      'Ātarsh spenta rathaeshtāra,',
      'yazata pouru-khvarenangha,',
      'yazata pouru-baeshaza.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āthro Ahurahe Mazdāo puthra,',
      'mat vispaeibyo āterebyo,',
      'khshathro-nafedhro',
      'Nairyo-sanghahe yazatahe.',
    ],
  },
];

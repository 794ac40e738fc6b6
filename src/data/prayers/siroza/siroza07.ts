import type { Passage } from '../../../types/prayer';
import { KHSHNUMAN_AIWISRUTHREM } from './khshnumanAiwisruthrem';
import { KHSHNUMAN_RAPITHWIN } from './khshnumanRapithwin';
import { KHSHNUMAN_USHAHIN } from './khshnumanUshahin';
import { KHSHNUMAN_UZIRIN } from './khshnumanUzirin';

const SIROZA_07_HAVAN: Passage[] = [
  { kind: 'verse', lines: ['Mithrahe vouru-gaoyaoitoish,', 'Rāmanascha khvāstrahe.'] },
];

export const SIROZA_07: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ameretāto rathwo,',
      'fshaonibya vãthwābya,',
      'aspinibya yaonibya,',
      'Gaokerenahe surahe Mazdadhātahe.',
    ],
  },
  {
    kind: 'gahVariants',
    variants: [
      { gahIds: ['havan', 'secondHavan'], passages: SIROZA_07_HAVAN },
      { gahIds: ['rapithwin'], passages: KHSHNUMAN_RAPITHWIN },
      { gahIds: ['uzirin'], passages: KHSHNUMAN_UZIRIN },
      { gahIds: ['aiwisruthrem'], passages: KHSHNUMAN_AIWISRUTHREM },
      { gahIds: ['ushahin'], passages: KHSHNUMAN_USHAHIN },
    ],
  },
];

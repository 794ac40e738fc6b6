import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from './closingPrayers';
import { SAROSH_YASNEMCHA } from './saroshYasnemcha';

export const BAJ_CLOSING: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Nemaschā yā Ārmaitish izhāchā,',
      'nemaschā yā Ārmaitish izhāchā,',
      'nemaschā yā Ārmaitish izhāchā.',
    ],
  },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  ...SAROSH_YASNEMCHA,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

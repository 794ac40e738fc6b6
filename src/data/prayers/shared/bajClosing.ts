import type { Passage } from '../../../types/prayer';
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
  { kind: 'reference', textId: 'ahmai-raeshcha', count: 1 },
  { kind: 'reference', textId: 'hazangrem', count: 1 },
  { kind: 'reference', textId: 'jasa-me-avanghe-mazda-closing', count: 1 },
  { kind: 'reference', textId: 'kerfeh-mozd', count: 1 },
];

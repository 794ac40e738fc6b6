import type { Passage } from '../../../types/prayer';
import { AHUNEM_VAIRIM } from './ahunemVairim';
import { FRAVARANE } from './fravarane';
import { GAH_DEDICATION } from './gahDedication';
import { SAROSH_DEDICATION } from './saroshDedication';
import { ZAOTA } from './zaota';

export const BAJ_OPENING: Passage[] = [
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  ...SAROSH_DEDICATION,
  ...ZAOTA,
  ...AHUNEM_VAIRIM,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 1 },
  { kind: 'reference', textId: 'kem-na-mazda-opening', count: 1 },
];

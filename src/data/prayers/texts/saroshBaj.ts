import type { Passage } from '../../../types/prayer';
import { AHUNEM_VAIRIM } from '../shared/ahunemVairim';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_DEDICATION } from '../shared/gahDedication';
import { PATET_FORMULA } from '../shared/patetFormula';
import { SAROSH_DEDICATION } from '../shared/saroshDedication';
import { SAROSH_PA_NAME_YAZDAN } from '../shared/saroshPaNameYazdan';
import { SAROSH_YASHT_KARDA_OPENING } from '../shared/saroshYashtKardaOpening';
import { SAROSH_YASNEMCHA } from '../shared/saroshYasnemcha';
import { ZAOTA } from '../shared/zaota';

export const SAROSH_BAJ: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...SAROSH_PA_NAME_YAZDAN,
  ...PATET_FORMULA,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 5 },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  ...SAROSH_DEDICATION,
  ...ZAOTA,
  ...SAROSH_YASHT_KARDA_OPENING,
  ...AHUNEM_VAIRIM,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 1 },
  { kind: 'reference', textId: 'kem-na-mazda', count: 1 },
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  ...SAROSH_YASNEMCHA,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

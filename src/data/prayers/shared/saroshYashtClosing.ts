import type { Passage } from '../../../types/prayer';
import { BAJ_SAROSH_UNDERTONE } from './bajSaroshUndertone';
import { CLOSING_PRAYERS } from './closingPrayers';
import { ROZ_NEK_NAM_WITH_KHSHNAOTHRA } from './rozNekNamWithKhshnaothra';
import { SAROSH_YASHT_KARDA_OPENING } from './saroshYashtKardaOpening';
import { SAROSH_YASNEMCHA } from './saroshYasnemcha';
import { YASHT_CLOSING_HOMAGE } from './yashtClosingHomage';

export const SAROSH_YASHT_CLOSING: Passage[] = [
  ...BAJ_SAROSH_UNDERTONE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  ...SAROSH_YASNEMCHA,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
  ...ROZ_NEK_NAM_WITH_KHSHNAOTHRA,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Gorje khoreh awazāyād,',
      'Sarosh asho, tagi, tan-farmān,',
      'shekaft-zin, zin-awazār,',
      'sālāre dāmāne',
      'Ahura Mazda be-rasād.',
    ],
  },
  ...YASHT_CLOSING_HOMAGE,
  ...SAROSH_YASHT_KARDA_OPENING,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Sarosh asho, tagi, tan-farmān,',
      'shekaft-zin, zin-awazār,',
      'sālāre dāmāne',
      'Ahura Mazda be-rasād.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

import type { Passage } from '../../../types/prayer';
import { AHURA_MAZDA_KHODAE_UNDERTONE } from '../shared/ahuraMazdaKhodaeUndertone';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_DEDICATION } from '../shared/gahDedication';
import { KHSHNAOTHRA_TAROIDITE } from '../shared/khshnaothraTaroidite';
import { PATET_FORMULA } from '../shared/patetFormula';
import { ROZ_NEK_NAM_WITH_KHSHNAOTHRA } from '../shared/rozNekNamWithKhshnaothra';
import { YASHT_CLOSING_HOMAGE } from '../shared/yashtClosingHomage';
import { ZAOTA } from '../shared/zaota';
import { YENGHE_HATAM } from './yengheHatam';

export const YASHT_HOM: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Pa nāme yazdān,',
      'Ahura Mazda Khodāe awazuni,',
      'gorje khoreh awazāyād.',
      'Hom Yazad be-rasād.',
    ],
  },
  ...PATET_FORMULA,
  ...KHSHNAOTHRA_TAROIDITE,
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  {
    kind: 'verse',
    lines: ['Haomahe ashavazangho,', 'khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'],
  },
  ...ZAOTA,
  {
    kind: 'verse',
    lines: [
      'Haomem zāirim berezantem yazamaide.',
      'Haomem frāshmim',
      'frādat-gaethem yazamaide.',
      'Haomem duraoshem yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ni te zāire madhem mruye,',
      'ni amem, ni verethraghnem,',
      'ni dasvare, ni baeshazem,',
      'ni fradathem, ni varedathem,',
      'ni aojo vispo-tanum,',
      'ni mastim vispo-paesanghem,',
      'ni tat yatha gaethāhva,',
      'vaso-khshathro fracharāne,',
      'tbaesho-taurvāo drujem-vano.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ni tat yatha taurvayeni,',
      'vispanãm tbishvatãm tbaeshāo,',
      'daevanãm mashyānãmcha,',
      'yāthwãm pairikanãmcha,',
      'sāthrãm kaoyãm karafnãmcha,',
      'mairyanãmcha bizangranãm,',
      'ashemaoghanãmcha bizangranãm,',
      'vehrkanãmcha chathware-zangranãm,',
      'haenayāoscha perethu-ainikayāo,',
      'davãithyāo patãithyāo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Haomem zāirim berezantem yazamaide.',
      'Haomem frāshmim',
      'frādat-gaethem yazamaide.',
      'Haomem duraoshem yazamaide.',
      'Vispe Haoma yazamaide.',
      'Zarathushtrahe Spitāmahe',
      'idha ashaono,',
      'ashimcha fravashimcha yazamaide.',
    ],
  },
  ...YENGHE_HATAM,
  ...AHURA_MAZDA_KHODAE_UNDERTONE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,', 'Haomahe ashavazangho.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
  ...ROZ_NEK_NAM_WITH_KHSHNAOTHRA,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Gorje khoreh awazāyād,', 'Hom Yazad be-rasād.'] },
  ...YASHT_CLOSING_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Haomem zāirim berezantem yazamaide.',
      'Haomem frāshmim',
      'frādat-gaethem yazamaide.',
      'Haomem duraoshem yazamaide.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Hom Yazad be-rasād.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

import type { Passage } from '../../../types/prayer';
import { AHURA_MAZDA_KHODAE_UNDERTONE } from '../shared/ahuraMazdaKhodaeUndertone';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_DEDICATION } from '../shared/gahDedication';
import { KHSHNAOTHRA_TAROIDITE } from '../shared/khshnaothraTaroidite';
import { NIYAYESH_HAOMAYO } from '../shared/niyayeshHaomayo';
import { PATET_FORMULA } from '../shared/patetFormula';
import { ROZ_NEK_NAM } from '../shared/rozNekNam';
import { YASHT_CLOSING_HOMAGE } from '../shared/yashtClosingHomage';
import { ZAOTA } from '../shared/zaota';
import { SIROZA_12 } from '../siroza/siroza12';
import { YENGHE_HATAM } from './yengheHatam';

export const NIYAYESH_MAH_BOKHTAR: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Pa nāme yazdān,',
      'Ahura Mazda Khodāe awazuni,',
      'gorje khoreh awazāyād.',
      'Māh bokhtār Māh Yazad be-rasād.',
    ],
  },
  ...PATET_FORMULA,
  { kind: 'instruction', id: 'bowAtEveryNemo' },
  {
    kind: 'verse',
    lines: [
      'Nemo Ahurāi Mazdāi.',
      'Nemo Ahurāi Mazdāi.',
      'Nemo Ahurāi Mazdāi,',
      'nemo Ameshaeibyo Spentaeibyo,',
      'nemo māonghāi gao-chithrāi,',
      'nemo paiti-ditāi, nemo paiti-diti.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Nemo Ahurāi Mazdāi,',
      'nemo Ameshaeibyo Spentaeibyo,',
      'nemo māonghāi gao-chithrāi,',
      'nemo paiti-ditāi, nemo paiti-diti.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Nemo Ahurāi Mazdāi,',
      'nemo Ameshaeibyo Spentaeibyo,',
      'nemo māonghāi gao-chithrāi,',
      'nemo paiti-ditāi, nemo paiti-diti.',
    ],
  },
  ...KHSHNAOTHRA_TAROIDITE,
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  ...SIROZA_12,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  {
    kind: 'verse',
    lines: [
      'Nemo Ahurāi Mazdāi,',
      'nemo Ameshaeibyo Spentaeibyo,',
      'nemo māonghāi gao-chithrāi,',
      'nemo paiti-ditāi, nemo paiti-diti.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Kat māo ukhshyeiti,',
      'kat māo nerefsaiti?',
      'Pancha-dasa māo ukhshyeiti,',
      'pancha-dasa māo nerefsaiti.',
      'Yāo he ukhshyãstāto',
      'tāo nerefsãstāto,',
      'tāo nerefsãstāto',
      'yāo he ukhshyãstātaschit.',
      'Ke yā māo ukhshyeiti',
      'nerefsaiti thwat?',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Māonghem gao-chithrem',
      'ashavanem ashahe ratum yazamaide.',
      'Tat māonghem paiti-vaenem,',
      'tat māonghem paiti-visem,',
      'raokhshnem māonghem aiwi-vaenem,',
      'raokhshnem māonghem aiwi-visem.',
      'Hishtenti Ameshāo Spenta',
      'khvareno dārayeinti,',
      'hishtenti Ameshāo Spenta',
      'khvareno bakhshenti,',
      'zãm paiti Ahuradhātãm.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āat yat māonghahe',
      'raokhshne tāpayeiti,',
      'mishti urvaranãm zairi-gaonanãm,',
      'zaramaem paiti zemādha uzukhshyeiti.',
      'Antare-māonghāoscha',
      'pereno-māonghāoscha',
      'vishaptathāoscha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Antare-māonghem',
      'ashavanem ashahe ratum yazamaide.',
      'Pereno-māonghem',
      'ashavanem ashahe ratum yazamaide.',
      'Vishaptathem',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yazāi māonghem gao-chithrem,',
      'baghem raevantem khvarenanghantem,',
      'afnanghantem tafnanghantem,',
      'varechanghantem khshtāvantem,',
      'ishtavantem yaokhshtivantem,',
      'saokavantem zairimyāvantem,',
      'vohvāvantem baghem baeshazem.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ahe raya khvarenanghacha,',
      'tem yazāi surunvata yasna,',
      'māonghem gao-chithrem zaothrābyo.',
      'Māonghem gao-chithrem',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  ...NIYAYESH_HAOMAYO,
  ...YENGHE_HATAM,
  ...AHURA_MAZDA_KHODAE_UNDERTONE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...SIROZA_12,
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  {
    kind: 'verse',
    lines: [
      'Dasta amem verethraghnemcha,',
      'dasta geush khvāthro-nahim,',
      'dasta narãm pourutātem,',
      'stāhyanãm vyākhananãm,',
      'vanatãm avanemnanãm,',
      'hathra-vanatãm hamerethe,',
      'hathra-vanatãm dushmainyush,',
      'ste rapatãm chithra-avanghãm.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yazata pouru-khvarenangha,',
      'yazata pouru-baeshaza,',
      'chithra vo buyāresh masānāo,',
      'chithra vo zavano-savo,',
      'chithrem boit yuzhemchit khvareno',
      'yazemnāi āpo dāyata.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
  ...ROZ_NEK_NAM,
  {
    kind: 'verse',
    lines: [
      'Khshnaothra Ahurahe Mazdāo.',
      'Nemo Ahurāi Mazdāi,',
      'nemo Ameshaeibyo Spentaeibyo,',
      'nemo māonghāi gao-chithrāi,',
      'nemo paiti-ditāi, nemo paiti-diti.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Gorje khoreh awazāyād,', 'Māh bokhtār Māh Yazad be-rasād.'] },
  ...YASHT_CLOSING_HOMAGE,
  { kind: 'verse', lines: ['Māonghem gao-chithrem', 'ashavanem ashahe ratum yazamaide.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  { kind: 'verse', lines: ['Māh bokhtār Māh Yazad be-rasād.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

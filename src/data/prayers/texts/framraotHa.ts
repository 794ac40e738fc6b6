import type { Passage } from '../../../types/prayer';
import { AHURA_MAZDA_KHODAE_UNDERTONE } from '../shared/ahuraMazdaKhodaeUndertone';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_DEDICATION } from '../shared/gahDedication';
import { KHSHNAOTHRA_TAROIDITE } from '../shared/khshnaothraTaroidite';
import { PATET_FORMULA } from '../shared/patetFormula';
import { ZAOTA } from '../shared/zaota';
import { YENGHE_HATAM } from './yengheHatam';

export const FRAMRAOT_HA: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Pa nāme yazdān,',
      'Ahura Mazda Khodāe awazuni,',
      'gorje khoreh awazāyād.',
      'Ardāfravash be-rasād.',
    ],
  },
  ...PATET_FORMULA,
  ...KHSHNAOTHRA_TAROIDITE,
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_DEDICATION,
  {
    kind: 'verse',
    lines: [
      'Ahurahe Mazdāo',
      'raevato khvarenanghato,',
      'Ameshanãm Spentanãm,',
      'ashaonãm fravashinãm,',
      'ughranãm aiwithuranãm,',
      'paoiryo-tkaeshanãm fravashinãm,',
      'nabānazdishtanãm fravashinãm,',
      'khshnaothra yasnāicha vahmāicha',
      'khshnaothrāicha frasastayaecha.',
    ],
  },
  ...ZAOTA,
  {
    kind: 'verse',
    lines: [
      'Ahurem Mazdãm raevantem',
      'khvarenanghantem yazamaide.',
      'Ameshā Spentā hukhshathrā',
      'hudhāongho yazamaide.',
      'Ashāunãm vanghuhish surāo spentāo',
      'fravashayo yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Frāmraot Ahuro Mazdāo:',
      'ashem vohu vahishtem asti.',
      'Para ahmāi',
      'vohu vahishtem chinasti,',
      'yatha khvaetave khvaetātem,',
      'vohu vahishtem asti,',
      'atha tkaeshem kārayeiti.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ushtā asti ushtā ahmāi,',
      'ushtatāitya vispem ashavanem',
      'vispāi ashaone para-chinasti,',
      'yatha-nā stāitya vispem ashavanem',
      'vispāi ashaone para-chinasti.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Hyat ashāi vahishtāi ashem,',
      'para-chinasti vispem mãthrem',
      'vispem mãthrāi,',
      'yatha ashāi khshathrem chinasti,',
      'yathacha zbayente ashaone',
      'ashem chinasti,',
      'yathacha khshmāvoya ashem chinasti,',
      'yat saoshyantaeibyo.',
      'Thrāyo tkaesha.',
      'Vispem vacho fravākem,',
      'haurum vacho Ahurahe Mazdāo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Mazdāo frāmraot.',
      'Chim frāmraot?',
      'Ashavanem mainyaomcha gaethimcha.',
      'Chvãs frāmraot fravākem?',
      'Vahishto khshayamno.',
      'Chvantem?',
      'Ashavanem vahishtemcha',
      'avaso-khshathremcha.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Baghãm Ashahe Vahishtahe yazamaide.',
      'Ashahe Vahishtahe yazamaide',
      'frasraothremcha framarethremcha',
      'fragāthremcha frāyashtimcha.',
    ],
  },
  ...YENGHE_HATAM,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...AHURA_MAZDA_KHODAE_UNDERTONE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  {
    kind: 'verse',
    lines: [
      'Yasnemcha vahmemcha',
      'aojascha zavarecha āfrināmi,',
      'Ahurahe Mazdāo',
      'raevato khvarenanghato,',
      'Ameshanãm Spentanãm,',
      'ashaonãm fravashinãm,',
      'ughranãm aiwithuranãm,',
      'paoiryo-tkaeshanãm fravashinãm,',
      'nabānazdishtanãm fravashinãm.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_CLOSING_HOMAGE } from '../shared/gahClosingHomage';
import { GAH_OPENING_HOMAGE } from '../shared/gahOpeningHomage';
import { ZAOTA } from '../shared/zaota';
import { KHSHNUMAN_RAPITHWIN } from '../siroza/khshnumanRapithwin';
import { GAH_RAPITHWIN } from './gahRapithwin';

export const GAH_PRAYER_RAPITHWIN: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_RAPITHWIN,
  ...KHSHNUMAN_RAPITHWIN,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  ...GAH_OPENING_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Rapithwinem',
      'ashavanem ashahe ratum yazamaide.',
      'Ahunavaitim Gāthãm',
      'ashaonim ashahe ratum yazamaide.',
      'Ushtavaitim Gāthãm',
      'ashaonim ashahe ratum yazamaide.',
      'Spentā-mainyum Gāthãm',
      'ashaonim ashahe ratum yazamaide.',
      'Vohu-khshathrãm Gāthãm',
      'ashaonim ashahe ratum yazamaide.',
      'Vahishtoishtim Gāthãm',
      'ashaonim ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Frādat-fshāum Zantumemcha',
      'ashavanem ashahe ratum yazamaide.',
      'Fshushemcha mãthrem yazamaide.',
      'Arshukhdhemcha vāchem yazamaide.',
      'Vacha arshukhdha yazamaide,',
      'vārethraghnish',
      'daevo-ghnita yazamaide.',
      'Apascha zemascha yazamaide.',
      'Urvarāoscha',
      'mainyavacha yazata yazamaide,',
      'yoi vanghazdāo ashavano.',
      'Ameshescha Spente',
      'ashaonãm yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ashāunãm vanghuhish surāo spentāo',
      'fravashayo yazamaide.',
      'Bareshnushcha Ashahe yat Vahishtahe,',
      'mazishta mãthra, mazishta verezya,',
      'mazishta urvaitya,',
      'mazishta haithyā-verezya,',
      'mazishta vindaithya',
      'daenayāo Māzdayasnoish yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Avat vyākhnemcha',
      'hanjamanemcha yazamaide,',
      'yat asti Ameshanãm Spentanãm,',
      'bareshnavo avanghe ashno ghimatem.',
      'Zantumahe rathwo',
      'yasnāicha vahmāicha,',
      'Zantumemcha',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  { kind: 'verse', lines: ['Ashem Vahishtem Ātaremcha', 'Ahurahe Mazdāo puthrem yazamaide.'] },
  ...GAH_CLOSING_HOMAGE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...KHSHNUMAN_RAPITHWIN,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

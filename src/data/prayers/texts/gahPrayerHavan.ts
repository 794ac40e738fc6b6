import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_CLOSING_HOMAGE } from '../shared/gahClosingHomage';
import { GAH_OPENING_HOMAGE } from '../shared/gahOpeningHomage';
import { ZAOTA } from '../shared/zaota';
import { SIROZA_16 } from '../siroza/siroza16';
import { GAH_HAVAN } from './gahHavan';

export const GAH_PRAYER_HAVAN: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_HAVAN,
  ...SIROZA_16,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  ...GAH_OPENING_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Hāvanim',
      'ashavanem ashahe ratum yazamaide.',
      'Haurvatātem',
      'ashavanem ashahe ratum yazamaide.',
      'Ameretātem',
      'ashavanem ashahe ratum yazamaide.',
      'Āhuirim frashnem',
      'ashavanem ashahe ratum yazamaide.',
      'Āhuirim tkaeshem',
      'ashavanem ashahe ratum yazamaide.',
      'Yasnem surem Haptanghāitim',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Sāvanghaem Visimcha',
      'ashavanem ashahe ratum yazamaide.',
      'Airyamanem ishim',
      'ashavanem ashahe ratum yazamaide,',
      'amavantem verethrājanem',
      'vitbaeshanghem,',
      'vispa tbaeshāo taurvayantem,',
      'vispa tbaeshāo titarentem,',
      'yo upemo, yo madhemo, yo fratemo,',
      'zaozizuye taro mãthrem',
      'pancha Gāthāo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Mithremcha',
      'vouru-gaoyaoitim yazamaide.',
      'Rāmacha khvāstrem yazamaide.',
      'Visyehe rathwo',
      'yasnāicha vahmāicha,',
      'Visimcha',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Mithrem vouru-gaoyaoitim,',
      'hazangra-gaoshem,',
      'baevare-chashmanem,',
      'aokhto-nāmanem yazatem yazamaide.',
      'Rāma khvāstrem yazamaide.',
    ],
  },
  ...GAH_CLOSING_HOMAGE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...SIROZA_16,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

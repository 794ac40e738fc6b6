import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_CLOSING_HOMAGE } from '../shared/gahClosingHomage';
import { GAH_OPENING_HOMAGE } from '../shared/gahOpeningHomage';
import { ZAOTA } from '../shared/zaota';
import { KHSHNUMAN_UZIRIN } from '../siroza/khshnumanUzirin';
import { GAH_UZIRIN } from './gahUzirin';

export const GAH_PRAYER_UZIRIN: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_UZIRIN,
  ...KHSHNUMAN_UZIRIN,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  ...GAH_OPENING_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Uzayeirinem',
      'ashavanem ashahe ratum yazamaide.',
      'Zaotārem',
      'ashavanem ashahe ratum yazamaide.',
      'Hāvanānem',
      'ashavanem ashahe ratum yazamaide.',
      'Ātarevakhshem',
      'ashavanem ashahe ratum yazamaide.',
      'Fraberetārem',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āberetem',
      'ashavanem ashahe ratum yazamaide.',
      'Āsnatārem',
      'ashavanem ashahe ratum yazamaide.',
      'Raethwishkarem',
      'ashavanem ashahe ratum yazamaide.',
      'Sraoshāvarezem',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Frādat-virem Dakhyumemcha',
      'ashavanem ashahe ratum yazamaide.',
      'Streushcha māonghemcha hvarecha',
      'raochāo yazamaide.',
      'Anaghra raochāo yazamaide.',
      'Afrasanghãmcha khvāthrem yazamaide,',
      'yā nerãsh sādrā dregvato.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Haithyāvarezem',
      'ashavanem ashahe ratum yazamaide.',
      'Aparemcha tkaeshem yazamaide.',
      'Haithyāvarezem ashavanem',
      'ashaono stim yazamaide,',
      'paiti asni paiti khshafne,',
      'yaso-beretābyo zaothrābyo.',
      'Dakhyumahe rathwo',
      'yasnāicha vahmāicha,',
      'Dakhyumemcha',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Berezantem Ahurem',
      'khshathrim khshaetem,',
      'Apãm Napātem aurvat-aspem yazamaide.',
      'Apemcha Mazdadhātãm',
      'ashaonim yazamaide.',
    ],
  },
  ...GAH_CLOSING_HOMAGE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...KHSHNUMAN_UZIRIN,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

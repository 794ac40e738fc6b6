import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_CLOSING_HOMAGE } from '../shared/gahClosingHomage';
import { GAH_OPENING_HOMAGE } from '../shared/gahOpeningHomage';
import { ZAOTA } from '../shared/zaota';
import { KHSHNUMAN_USHAHIN } from '../siroza/khshnumanUshahin';
import { GAH_USHAHIN } from './gahUshahin';

export const GAH_PRAYER_USHAHIN: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_USHAHIN,
  ...KHSHNUMAN_USHAHIN,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  ...GAH_OPENING_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Ushahinem',
      'ashavanem ashahe ratum yazamaide.',
      'Ushãm srirãm yazamaide.',
      'Ushāonghem yazamaide,',
      'khshoithnim ravat-aspãm,',
      'framen-narãm framen-naro-virãm,',
      'yā khvāthravaiti nmānyāiti.',
      'Ushāonghem yazamaide,',
      'revim renjat-aspãm,',
      'yā sanat aoi hapto-karshvairim zãm.',
      'Avãm ushãm yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ahurem Mazdãm',
      'ashavanem ashahe ratum yazamaide.',
      'Vohu Mano yazamaide.',
      'Ashem Vahishtem yazamaide.',
      'Khshathrem Vairim yazamaide.',
      'Spentãm vanghuhim',
      'Ārmaitim yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Berejim',
      'ashavanem ashahe ratum yazamaide,',
      'bereja vangheush ashahe,',
      'bereja daenayāo',
      'vanghuyāo Māzdayasnoish.',
      'Nmānyehe rathwo',
      'yasnāicha vahmāicha,',
      'Nmānimcha',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Sraoshem ashim huraodhem,',
      'verethrājanem frādat-gaethem,',
      'ashavanem ashahe ratum yazamaide.',
      'Rashnum razishtem yazamaide.',
      'Arshtātemcha frādat-gaethãm',
      'varedat-gaethãm yazamaide.',
    ],
  },
  ...GAH_CLOSING_HOMAGE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...KHSHNUMAN_USHAHIN,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

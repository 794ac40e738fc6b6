import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { FRAVARANE } from '../shared/fravarane';
import { GAH_CLOSING_HOMAGE } from '../shared/gahClosingHomage';
import { GAH_OPENING_HOMAGE } from '../shared/gahOpeningHomage';
import { ZAOTA } from '../shared/zaota';
import { KHSHNUMAN_AIWISRUTHREM } from '../siroza/khshnumanAiwisruthrem';
import { GAH_AIWISRUTHREM } from './gahAiwisruthrem';

export const GAH_PRAYER_AIWISRUTHREM: Passage[] = [
  { kind: 'verse', lines: ['Khshnaothra Ahurahe Mazdāo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  ...FRAVARANE,
  ...GAH_AIWISRUTHREM,
  ...KHSHNUMAN_AIWISRUTHREM,
  { kind: 'verse', lines: ['Khshnaothra yasnāicha vahmāicha', 'khshnaothrāicha frasastayaecha.'] },
  ...ZAOTA,
  ...GAH_OPENING_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Aiwisruthremem',
      'ashavanem ashahe ratum yazamaide.',
      'Aibigāim',
      'ashavanem ashahe ratum yazamaide.',
      'Thwãm Ātarem',
      'Ahurahe Mazdāo puthrem,',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Asmana hāvana',
      'ashahe ratavo yazamaide.',
      'Ayanghaena hāvana',
      'ashahe ratavo yazamaide.',
      'Hadha-zaothrem hadha-aiwyāonghanem,',
      'imat baresma ashaya frastaretem,',
      'ashavanem ashahe ratum yazamaide.',
      'Āpa urvaire yazamaide.',
      'Aourvatãm urune',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Frādat-vispãm-hujyāitim',
      'ashavanem ashahe ratum yazamaide.',
      'Zarathushtrem',
      'ashavanem ashahe ratum yazamaide.',
      'Mãthrem Spentem',
      'ashavanem ashahe ratum yazamaide.',
      'Geush urvānem',
      'ashavanem ashahe ratum yazamaide.',
      'Zarathushtrotememcha',
      'ashavanem ashahe ratum yazamaide.',
      'Zarathushtrem',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Āthravanem',
      'ashavanem ashahe ratum yazamaide.',
      'Rathaeshtārem',
      'ashavanem ashahe ratum yazamaide.',
      'Vāstrim fshuyantem',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Nmānahe nmāno-paitim',
      'ashavanem ashahe ratum yazamaide.',
      'Viso vis-paitim',
      'ashavanem ashahe ratum yazamaide.',
      'Zanteush zantu-paitim',
      'ashavanem ashahe ratum yazamaide.',
      'Dangheush danghu-paitim',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Yavānem humananghem hvachanghem,',
      'hushyaothnem hudaenem,',
      'ashavanem ashahe ratum yazamaide.',
      'Yavānem ukhdho-vachanghem',
      'ashavanem ashahe ratum yazamaide.',
      'Khaetvadathem',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Danghāurvaesem',
      'ashavanem ashahe ratum yazamaide.',
      'Humāim pairijathnem',
      'ashavanem ashahe ratum yazamaide.',
      'Nmānahe nmāno-pathnim',
      'ashaonim ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Nāirikãmcha ashaonim yazamaide,',
      'frāyo-humatãm frāyo-hukhtãm',
      'frāyo-hvarshtãm,',
      'hush-hãm-sāstãm',
      'ratu-khshathrãm ashaonim,',
      'yãm Ārmaitim Spentãm,',
      'yāoscha te ghenāo Ahura Mazda.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Naremcha ashavanem yazamaide,',
      'frāyo-humatem frāyo-hukhtem',
      'frāyo-hvarshtem,',
      'visto-fraoreitim evisto-kayadhem,',
      'yenghe shyaothnāish',
      'gaethāo asha frādente.',
      'Zarathushtrotemahe rathwo',
      'yasnāicha vahmāicha,',
      'Zarathushtrotememcha',
      'ashavanem ashahe ratum yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Ashāunãm vanghuhish surāo spentāo',
      'fravashayo yazamaide.',
      'Ghenāoscha viro-vãthwāo yazamaide.',
      'Yāiryãmcha hushitim yazamaide.',
      'Amemcha hutāshtem',
      'huraodhem yazamaide.',
      'Verethraghnemcha',
      'Ahuradhātem yazamaide.',
      'Vanaintimcha uparatātem yazamaide.',
    ],
  },
  ...GAH_CLOSING_HOMAGE,
  { kind: 'reference', textId: 'yatha-ahu-vairyo', count: 2 },
  { kind: 'verse', lines: ['Yasnemcha vahmemcha', 'aojascha zavarecha āfrināmi,'] },
  ...KHSHNUMAN_AIWISRUTHREM,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  ...CLOSING_PRAYERS,
];

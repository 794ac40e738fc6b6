import type { Passage } from '../../../types/prayer';
import { MEHER_HOMAGE } from './meherHomage';

export const KHORSHED_MEHER_HOMAGE: Passage[] = [
  ...MEHER_HOMAGE,
  {
    kind: 'verse',
    lines: [
      'Mithrem vispanãm dakhyunãm',
      'danghu-paitim yazamaide,',
      'yim fradathat Ahuro Mazdāo,',
      'khvarenanghastemem',
      'mainyavanãm yazatanãm.',
      'Tat no jamyāt avanghe,',
      'Mithra Ahura berezanta.',
      'Hvare-khshaetem ameshem',
      'raem aurvat-aspem yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Tishtrim drvo-chashmanem yazamaide.',
      'Tishtrim drvo-chashmanem yazamaide.',
      'Tishtrim drvo-chashmanem yazamaide.',
      'Tishtrim yazamaide.',
      'Tishtryaenyo yazamaide.',
      'Tishtryo raevāo',
      'khvarenanghāo yazamaide.',
      'Vanantem stārem',
      'Mazdadhātem yazamaide.',
      'Tishtrim stārem raevantem',
      'khvarenanghantem yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Thwāshem khvadhātem yazamaide.',
      'Zravānem akaranem yazamaide.',
      'Zravānem daregho-khvadhātem',
      'yazamaide.',
      'Vātem spentem hudhāonghem yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Razishtãm Chistãm',
      'Mazdadhātãm ashaonim yazamaide.',
      'Daenãm vanghuhim',
      'Māzdayasnim yazamaide.',
      'Pathãm khvāstāitim yazamaide.',
      'Zarenumantem surem yazamaide.',
      'Saokantem gairim',
      'Mazdadhātem yazamaide.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vispemcha ashavanem',
      'mainyaom yazatem yazamaide.',
      'Vispemcha ashavanem',
      'gaethim yazatem yazamaide.',
      'Haom urvānem yazamaide.',
      'Havãm fravashim yazamaide.',
      'Jasa me avanghe Mazda.',
      'Ashāunãm vanghuhish surāo spentāo',
      'fravashayo yazamaide.',
    ],
  },
];

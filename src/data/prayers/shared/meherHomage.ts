import type { Passage } from '../../../types/prayer';

export const MEHER_HOMAGE: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Mithrem vouru-gaoyaoitim yazamaide,',
      'arsh-vachanghem vyākhanem,',
      'hazangra-gaoshem hutāshtem,',
      'baevare-chashmanem berezantem,',
      'perethu-vaedhayanem surem,',
      'akhvafnem jaghāurvāonghem.',
    ],
  },
];

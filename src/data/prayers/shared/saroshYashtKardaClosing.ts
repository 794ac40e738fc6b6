import type { Passage } from '../../../types/prayer';
import { YENGHE_HATAM } from '../texts/yengheHatam';

export const SAROSH_YASHT_KARDA_CLOSING: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ahe raya khvarenanghacha,',
      'anghe ama verethraghnacha,',
      'ahe yasna yazatanãm,',
      'tem yazāi surunvata yasna,',
      'Sraoshem ashim zaothrābyo,',
      'Ashimcha vanghuhim berezaitim,',
      'Nairimcha Sanghem huraodhem.',
      'Ācha no jamyāt avanghe,',
      'verethrajāo Sraosho ashyo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Sraoshem ashim yazamaide.',
      'Ratum berezantem yazamaide,',
      'yim Ahurem Mazdãm,',
      'yo ashahe apanotemo,',
      'yo ashahe jaghmushtemo.',
      'Vispa sravāo Zarathushtri yazamaide.',
      'Vispacha hvarshta',
      'shyaothna yazamaide,',
      'varshtacha vareshyamnacha.',
    ],
  },
  ...YENGHE_HATAM,
];

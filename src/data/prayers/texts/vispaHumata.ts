import type { Passage } from '../../../types/prayer';

export const VISPA_HUMATA: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Vispa humata, vispa hukhta,',
      'vispa hvarshta,',
      'baodho-varshta.',
      'Vispa dushmata, vispa duzhukhta,',
      'vispa duzhvarshta,',
      'noit baodho-varshta.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vispa humata, vispa hukhta,',
      'vispa hvarshta,',
      'vahishtem anghuim ashaeta.',
      'Vispa dushmata, vispa duzhukhta,',
      'vispa duzhvarshta,',
      'achishtem anghuim ashaeta.',
    ],
  },
  {
    kind: 'verse',
    lines: [
      'Vispanãm humatanãm',
      'hukhtanãm hvarshtanãm,',
      'vahishta anghui,',
      'āat hacha chithrem ashaone.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

import type { Passage } from '../../../types/prayer';

export const YENGHE_HATAM: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Yenghe hātãm',
      'āat yesne paiti vangho,',
      'Mazdāo Ahuro vaethā ashāt hachā,',
      'yāonghãmchā',
      'tãnschā tāoschā yazamaide.',
    ],
  },
];

import type { Passage } from '../../../types/prayer';

export const YATHA_AHU_VAIRYO: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Yathā ahu vairyo,',
      'athā ratush ashāt chit hachā,',
      'vangheush dazdā manangho,',
      'shyaothnanãm angheush Mazdāi,',
      'khshathremchā Ahurāi ā,',
      'yim dregubyo dadat vāstārem.',
    ],
  },
];

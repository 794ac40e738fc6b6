import type { Passage } from '../../../types/prayer';
import { BA_NAME_YAZAD } from '../shared/baNameYazad';
import { YENGHE_HATAM } from './yengheHatam';

export const AIRYEMA_ISHYO: Passage[] = [
  ...BA_NAME_YAZAD,
  { kind: 'verse', lines: ['Yānim mano, yānim vacho,', 'yānim shyaothnem,', 'ashaono Zarathushtrahe.'] },
  {
    kind: 'repetition',
    count: 4,
    passages: [
      {
        kind: 'verse',
        lines: [
          'Ā Airyemā ishyo',
          'rafedhrāi jantu,',
          'nerebyaschā nāiribyaschā',
          'Zarathushtrahe,',
          'vangheush rafedhrāi manangho.',
          'Yā daenā vairim hanāt mizhdem,',
          'ashahyā yāsā ashim,',
          'yãm ishyãm',
          'Ahuro masatā Mazdāo.',
        ],
      },
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 3 },
  {
    kind: 'verse',
    lines: [
      'Airyamanem ishim yazamaide,',
      'amavantem verethrājanem',
      'vitbaeshanghem,',
      'mazishtem ashahe sravanghãm.',
      'Gāthāo spentāo ratu-khshathrāo',
      'ashaonish yazamaide.',
      'Staota yesnya yazamaide,',
      'yā dātā angheush paouruyehyā.',
    ],
  },
  ...YENGHE_HATAM,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

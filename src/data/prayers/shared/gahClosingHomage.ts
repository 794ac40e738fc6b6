import type { Passage } from '../../../types/prayer';
import { YENGHE_HATAM } from '../texts/yengheHatam';

export const GAH_CLOSING_HOMAGE: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Thwãm Ātarem',
      'Ahurahe Mazdāo puthrem,',
      'ashavanem ashahe ratum yazamaide.',
      'Hadha-zaothrem hadha-aiwyāonghanem,',
      'imat baresma ashaya frastaretem,',
      'ashavanem ashahe ratum yazamaide.',
      'Apãm Naptārem yazamaide.',
      'Nairim Sanghem yazamaide.',
      'Takhmem dāmoish upamanem',
      'yazatem yazamaide.',
      'Iristanãm urvãno yazamaide,',
      'yāo ashaonãm fravashayo.',
    ],
  },
  {
    kind: 'verse',
    lines: [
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

import type { Passage } from '../../../types/prayer';

export const SAROSH_YASHT_VISPA_NMANA: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Vispa nmāna Sraosho-pāta yazamaide,',
      'yenghādha Sraosho ashyo,',
      'fryo fritho paiti-zanto,',
      'nācha ashava frāyo-humato,',
      'frāyo-hukhto frāyo-hvarshto.',
    ],
  },
];
